import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/**
 * Resolves a relative name such as 'reports/abc.pdf'. The result must not be persisted:
 * iOS moves the documents directory when the app is updated.
 */
export const getFilePath = fileName => {
  if (
    !fileName.split('/').every(segment => PATH_SEGMENT_PATTERN.test(segment))
  ) {
    throw new Error(
      `fileName must be a relative path of letters, digits, "_", "-" and ".", received "${fileName}"`,
    );
  }
  return `${DocumentDirectoryPath}/downloads/${fileName}`;
};

export const getFileUri = fileName =>
  encodeURI(`file://${getFilePath(fileName)}`);
