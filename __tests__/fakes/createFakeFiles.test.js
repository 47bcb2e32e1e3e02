import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeFiles } from '../../dev/fakes/createFakeFiles';

const FILE_NAME = 'reports/annual.pdf';
const PDF_TYPE = { 'Content-Type': 'application/pdf' };

const HANDLERS_BY_PATH = {
  '/complete': response =>
    response
      .writeHead(200, { ...PDF_TYPE, 'Content-Length': 8 })
      .end('%PDF-1.7'),
  '/missing': response => response.writeHead(404, PDF_TYPE).end(),
  '/html': response =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>'),
  '/truncated': response =>
    response
      .writeHead(200, { ...PDF_TYPE, 'Content-Length': 10 })
      .write('%PDF', () => response.destroy()),
  '/stalled': response => response.writeHead(200, PDF_TYPE).write('%PDF'),
};

const server = createServer((request, response) =>
  HANDLERS_BY_PATH[request.url](response),
);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const downloadPath = (files, path, options) =>
  files.downloadFile({
    url: `http://127.0.0.1:${server.address().port}${path}`,
    fileName: FILE_NAME,
    contentType: 'application/pdf',
    ...options,
  });

const readFileText = files => files.blobsByFileName.get(FILE_NAME).text();

test('stores the body and reports progress', async () => {
  const files = createFakeFiles();
  const onProgress = jest.fn();

  await downloadPath(files, '/complete', { onProgress });

  expect(await readFileText(files)).toBe('%PDF-1.7');
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test.each(['/missing', '/html', '/truncated'])(
  'keeps the earlier copy when %s fails',
  async path => {
    const files = createFakeFiles();
    await downloadPath(files, '/complete');

    await expect(downloadPath(files, path)).rejects.toBeDefined();

    expect(await readFileText(files)).toBe('%PDF-1.7');
  },
);

test('stores nothing when the body stalls', async () => {
  const files = createFakeFiles({ stallTimeoutMs: 50 });

  await expect(downloadPath(files, '/stalled')).rejects.toBeDefined();

  expect(await files.hasFile(FILE_NAME)).toBe(false);
});

test('rejects when signal aborts', async () => {
  const controller = new AbortController();
  const download = downloadPath(createFakeFiles(), '/complete', {
    signal: controller.signal,
  });

  controller.abort();

  await expect(download).rejects.toMatchObject({ name: 'AbortError' });
});

test('deleteDirectory leaves a directory whose name has the same prefix', async () => {
  const files = createFakeFiles();
  await downloadPath(files, '/complete');
  await downloadPath(files, '/complete', { fileName: 'report/a.pdf' });

  await files.deleteDirectory('report');

  expect([...files.blobsByFileName.keys()]).toEqual([FILE_NAME]);
});
