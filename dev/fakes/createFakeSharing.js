export const createFakeSharing = () => {
  const sharedLinks = [];
  const sharedPdfs = [];

  return {
    sharedLinks,
    sharedPdfs,
    shareLink: async ({ title, url }) => {
      sharedLinks.push({ title, url });
    },
    sharePdf: async ({ title, fileName }) => {
      sharedPdfs.push({ title, fileName });
    },
  };
};
