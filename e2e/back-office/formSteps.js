export const clickSave = page =>
  page.getByRole('button', { name: /^Save( draft)?$/ }).click();

export const readStaffApi = async (page, path) =>
  (await page.request.get(new URL(`/staff/${path}`, page.url()).href)).json();

export async function uploadFile(page, buttonName, filePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(filePath);
}

/** Writes a small image and a PDF, and returns `{ imagePath, pdfPath }`. */
export async function writeUploadFiles(server, testInfo) {
  const files = {
    imagePath: testInfo.outputPath('cover.png'),
    pdfPath: testInfo.outputPath('report.pdf'),
  };
  await server.runFixture('writeUploadFiles', files);
  return files;
}
