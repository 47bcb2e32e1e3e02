import { getImageUrl, storeImage } from '../lib/images.js';
import { readUpload } from '../lib/uploads.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { MAX_IMAGE_BYTES } from './limits.js';

export function registerStaffImageRoutes(router, { config, database }) {
  router.post('/staff/images', async (request, response) => {
    const bytes = await readUpload(request, {
      field: 'file',
      maxBytes: MAX_IMAGE_BYTES,
    });
    const imageId = await storeImage(config, 'images', {
      bytes,
      field: 'file',
    });
    await recordAuditEvent(database, request.staffUser, {
      action: 'upload',
      resourceType: 'image',
      resourceId: imageId,
    });
    response
      .status(201)
      .json({ imageUrl: getImageUrl(config, 'images', imageId) });
  });
}
