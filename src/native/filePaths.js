import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

import { validateFileName } from './validateFileName';

/**
 * Resolves a relative name such as 'reports/abc.pdf'. The result must not be persisted:
 * iOS moves the documents directory when the app is updated.
 */
export const getFilePath = fileName => {
  validateFileName(fileName);
  return `${DocumentDirectoryPath}/downloads/${fileName}`;
};

export const getFileUri = fileName =>
  encodeURI(`file://${getFilePath(fileName)}`);
