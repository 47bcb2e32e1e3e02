import { files } from '../../src/native/files';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./fakeFileSystem').createFakeFileSystem(),
);

const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');

const FILE_NAME = 'reports/annual.pdf';
const FILE_PATH = '/documents/downloads/reports/annual.pdf';
const PDF_BODY = '%PDF-1.7 x';
const JOB_ID = 7;

/** `runJob` receives the library's options and returns the job's promise. */
const mockJob = (body, runJob) =>
  fileSystem.downloadFile.mockImplementation(options => {
    fileSystem.contentsByPath.set(options.toFile, body);
    return {
      jobId: JOB_ID,
      promise: Promise.resolve().then(() => runJob(options)),
    };
  });

const mockResponse = ({
  statusCode = 200,
  body = PDF_BODY,
  headers = { 'Content-Type': 'application/pdf', 'Content-Length': '10' },
  progressEvents = [],
} = {}) =>
  mockJob(body, options => {
    progressEvents.forEach(event => options.progress(event));
    return { statusCode, headers, bytesWritten: body.length };
  });

const createPendingPromise = () => new Promise(() => {});

const downloadReport = overrides =>
  files.downloadFile({
    url: 'https://api.example.org/reports/annual/file',
    fileName: FILE_NAME,
    contentType: 'application/pdf',
    ...overrides,
  });

const getStoredFiles = () => Object.fromEntries(fileSystem.contentsByPath);

beforeEach(() => {
  jest.clearAllMocks();
  fileSystem.contentsByPath.clear();
  fileSystem.DocumentDirectoryPath = '/documents';
});

describe('a successful download', () => {
  test('replaces an earlier copy and leaves no temporary file', async () => {
    fileSystem.contentsByPath.set(FILE_PATH, 'earlier copy');
    mockResponse();
    await downloadReport();
    expect(getStoredFiles()).toEqual({ [FILE_PATH]: PDF_BODY });
  });

  test('accepts lower-case headers, type parameters and a missing length', async () => {
    mockResponse({ headers: { 'content-type': 'Application/PDF; qs=0.9' } });
    await downloadReport();
    expect(await files.hasFile(FILE_NAME)).toBe(true);
  });

  test('is excluded from backups', async () => {
    mockResponse();
    await downloadReport();
    expect(fileSystem.mkdir).toHaveBeenCalledWith(
      '/documents/downloads/reports',
      {
        NSURLIsExcludedFromBackupKey: true,
      },
    );
  });

  test('sends the request headers and disables compression', async () => {
    mockResponse();
    await downloadReport({ headers: { 'X-Client-Secret': 'secret' } });
    expect(fileSystem.downloadFile.mock.calls[0][0].headers).toEqual({
      'X-Client-Secret': 'secret',
      'Accept-Encoding': 'identity',
    });
  });

  test('reports progress as a fraction when the length is known', async () => {
    const onProgress = jest.fn();
    mockResponse({
      progressEvents: [
        { bytesWritten: 2, contentLength: -1 },
        { bytesWritten: 4, contentLength: 10 },
      ],
    });
    await downloadReport({ onProgress });
    expect(onProgress.mock.calls).toEqual([[0.4]]);
  });
});

describe('a failed download keeps the earlier copy and leaves no partial file', () => {
  beforeEach(() => fileSystem.contentsByPath.set(FILE_PATH, 'earlier copy'));

  const expectFailure = async (download, expectedMessage) => {
    await expect(download).rejects.toThrow(expectedMessage);
    expect(getStoredFiles()).toEqual({ [FILE_PATH]: 'earlier copy' });
  };

  test.each([
    ['status 404', { statusCode: 404 }, 'received 404'],
    [
      'an HTML page',
      { headers: { 'Content-Type': 'text/html' } },
      'received text/html',
    ],
    [
      'a body that ends at 40%',
      { body: '%PDF' },
      'at least 10 bytes, received 4',
    ],
    [
      'an empty body',
      { body: '', headers: { 'Content-Type': 'application/pdf' } },
      'received 0',
    ],
  ])('%s', async (_, response, expectedMessage) => {
    mockResponse(response);
    await expectFailure(downloadReport(), expectedMessage);
  });

  test('a stall on Android, where the job rejects', async () => {
    mockJob('%PDF', () => Promise.reject(new Error('timeout')));
    await expectFailure(downloadReport(), 'timeout');
  });

  test('a stall on iOS, where the job stays pending and becomes resumable', async () => {
    mockJob('%PDF', options => {
      options.resumable({ jobId: JOB_ID });
      return createPendingPromise();
    });
    await expectFailure(downloadReport(), 'interrupted');
  });

  test('an abort, which also stops the job', async () => {
    const controller = new AbortController();
    mockJob('%PDF', createPendingPromise);
    const download = downloadReport({ signal: controller.signal });
    controller.abort();
    await expectFailure(download, 'aborted');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  test('an already aborted signal, which starts no job', async () => {
    const controller = new AbortController();
    controller.abort();
    await expectFailure(
      downloadReport({ signal: controller.signal }),
      'aborted',
    );
    expect(fileSystem.downloadFile).not.toHaveBeenCalled();
  });
});

test('finds a report by name after the documents directory has moved', async () => {
  mockResponse();
  await downloadReport();

  const movedPath = '/new container/downloads/reports/annual.pdf';
  await fileSystem.moveFile(FILE_PATH, movedPath);
  fileSystem.DocumentDirectoryPath = '/new container';

  expect(await files.hasFile(FILE_NAME)).toBe(true);
  expect(files.getFileUri(FILE_NAME)).toBe(
    'file:///new%20container/downloads/reports/annual.pdf',
  );
});

test('deleteDirectory tolerates a missing directory', async () => {
  fileSystem.contentsByPath.set(FILE_PATH, PDF_BODY);
  await files.deleteDirectory('reports');
  await files.deleteDirectory('reports');
  expect(await files.hasFile(FILE_NAME)).toBe(false);
});

test('deleteDirectory removes only that directory', async () => {
  fileSystem.contentsByPath.set(FILE_PATH, PDF_BODY);
  fileSystem.contentsByPath.set(
    '/documents/downloads/receipts/first.pdf',
    PDF_BODY,
  );
  await files.deleteDirectory('receipts');
  expect(getStoredFiles()).toEqual({ [FILE_PATH]: PDF_BODY });
});

test.each(['', '/absolute.pdf', 'reports/../annual.pdf'])(
  'rejects the name "%s"',
  async name => {
    await expect(files.deleteDirectory(name)).rejects.toThrow(
      'fileName must be a relative path',
    );
  },
);
