import { MAX_REPORT_BYTES } from '../content/limits.js';
import { registerContentRoutes } from '../content/routes.js';
import { requireUploadedFile } from '../content/uploadedFiles.js';
import { createFieldError } from '../lib/errors.js';
import { parseFields } from '../lib/parseFields.js';
import { parseRequiredText } from '../lib/text.js';
import { readUpload } from '../lib/uploads.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { getReportPath, storeReportFile } from './files.js';

const UPLOAD_PATH = '/staff/report-files';
const FILE_URL_PATTERN = /\/staff\/report-files\/([0-9a-f-]{36})$/;
// PDF readers look for the header and the end marker within this many bytes of each end.
const PDF_MARKER_RANGE = 1024;

const getFileUrl = (config, fileId) =>
  `${config.publicUrl}${UPLOAD_PATH}/${fileId}`;

const isCompletePdf = bytes =>
  bytes.subarray(0, PDF_MARKER_RANGE).includes('%PDF-') &&
  bytes.subarray(-PDF_MARKER_RANGE).includes('%%EOF');

async function parseFileUrl(config, fileUrl) {
  const fileId = FILE_URL_PATTERN.exec(fileUrl)?.[1];
  const sizeBytes = await requireUploadedFile(
    fileId && getReportPath(config, fileId),
    { field: 'fileUrl', uploadPath: UPLOAD_PATH },
  );
  return { fileId, sizeBytes };
}

const REPORT = {
  path: '/staff/reports',
  tableName: 'reports',
  resourceType: 'report',
  parseColumns: async ({ config }, body) => ({
    ...parseFields(body, { periodLabel: parseRequiredText }),
    ...(body.fileUrl !== undefined &&
      (await parseFileUrl(config, body.fileUrl))),
  }),
  serializeFields: (config, { periodLabel, sizeBytes, fileId }) => ({
    periodLabel,
    sizeBytes,
    fileUrl: getFileUrl(config, fileId),
  }),
};

export function registerStaffReportRoutes(router, context) {
  const { config, database } = context;
  registerContentRoutes(router, context, REPORT);

  router.post(UPLOAD_PATH, async (request, response) => {
    const bytes = await readUpload(request, {
      field: 'file',
      maxBytes: MAX_REPORT_BYTES,
    });
    if (!isCompletePdf(bytes)) {
      throw createFieldError(
        'file',
        'unsupported_pdf',
        'file must hold a complete PDF',
      );
    }
    const { fileId, sizeBytes } = await storeReportFile(config, bytes);
    await recordAuditEvent(database, request.staffUser, {
      action: 'upload',
      resourceType: 'reportFile',
      resourceId: fileId,
    });
    response
      .status(201)
      .json({ fileUrl: getFileUrl(config, fileId), sizeBytes });
  });

  router.get(`${UPLOAD_PATH}/:id`, (request, response) => {
    response.sendFile(getReportPath(config, request.params.id), {
      dotfiles: 'allow',
      cacheControl: false,
    });
  });
}
