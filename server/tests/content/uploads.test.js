import { describe, expect, it } from 'vitest';
import { buildUploadImage, buildUploadPdf } from '../fixtures/staff.js';
import { useStaffApi } from '../staff/useStaffApi.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const editor = useStaffApi(server, { role: 'editor' });

const uploadFile = (path, bytes) =>
  editor.api.post(`/staff/${path}`).attach('file', bytes, 'upload.bin');
const postNewsItem = fields =>
  editor.api
    .post('/staff/news')
    .send({ title: 'News', body: 'Text', published: true, ...fields });

describe('images', () => {
  const uploadImage = async () =>
    (await uploadFile('images', await buildUploadImage()).expect(201)).body
      .imageUrl;

  it('appear in the app as the main image and inside the text', async () => {
    const imageUrl = await uploadImage();
    const {
      body: { id },
    } = await postNewsItem({
      imageUrl,
      body: `<img alt="Well" src="${imageUrl}">`,
    });
    expect((await server.api.get(`/news/${id}`)).body).toMatchObject({
      imageUrl,
      body: `<img src="${imageUrl}" alt="Well" />`,
    });
  });

  it('are removed by null', async () => {
    const {
      body: { id, version },
    } = await postNewsItem({ imageUrl: await uploadImage() });
    const { body } = await editor.api
      .patch(`/staff/news/${id}`)
      .send({ version, imageUrl: null });
    expect(body.imageUrl).toBeNull();
  });

  it('must come from an upload', async () => {
    const { body } = await postNewsItem({
      imageUrl: 'https://example.org/photo.jpg',
    });
    expect(body.fieldErrors).toEqual({ imageUrl: 'invalid' });
  });

  it('must be JPEG or PNG', async () => {
    const { body } = await uploadFile('images', await buildUploadPdf());
    expect(body.fieldErrors).toEqual({ file: 'unsupported_image' });
  });
});

describe('reports', () => {
  it('serve the uploaded PDF to the app', async () => {
    const pdf = await buildUploadPdf();
    const { fileUrl } = (await uploadFile('report-files', pdf).expect(201))
      .body;
    const { body: report } = await editor.api
      .post('/staff/reports')
      .send({ title: 'Annual', periodLabel: '2026', fileUrl, published: true });
    expect(report.sizeBytes).toBe(pdf.length);
    expect((await server.api.get(`/reports/${report.id}/file`)).body).toEqual(
      pdf,
    );
  });

  it('let staff open a PDF before it is published', async () => {
    const { fileUrl } = (
      await uploadFile('report-files', await buildUploadPdf())
    ).body;
    await editor.api
      .get(new URL(fileUrl).pathname)
      .expect(200)
      .expect('Content-Type', 'application/pdf');
  });

  it.each([
    ['an image', buildUploadImage],
    ['a truncated PDF', async () => (await buildUploadPdf()).subarray(0, 500)],
  ])('refuse %s', async (description, buildBytes) => {
    const { body } = await uploadFile('report-files', await buildBytes());
    expect(body.fieldErrors).toEqual({ file: 'unsupported_pdf' });
  });
});
