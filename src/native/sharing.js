import Share from 'react-native-share';

import { getFileUri } from './filePaths';

const openShareSheet = async (title, content) => {
  await Share.open({ title, subject: title, failOnCancel: false, ...content });
};

export const sharing = {
  shareLink: ({ title, url }) => openShareSheet(title, { message: title, url }),
  sharePdf: async ({ title, fileName }) =>
    openShareSheet(title, {
      url: getFileUri(fileName),
      type: 'application/pdf',
    }),
};
