/** Sharing copies a link to the clipboard and saves a PDF as a download. */
export const createBrowserSharing = ({ files }) => ({
  shareLink: ({ url }) => navigator.clipboard.writeText(url),
  sharePdf: async ({ fileName }) => {
    const anchor = document.createElement('a');
    anchor.href = files.getFileUri(fileName);
    anchor.download = fileName.split('/').at(-1);
    anchor.click();
  },
});
