import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { getFilePath, getFileUri } from './filePaths';
import { generateId } from './generateId';
import { runDownloadJob } from './runDownloadJob';

// unlink is recursive and rejects when the path does not exist.
const deletePath = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

// Both platforms preserve the case of header names.
const getHeader = (headers, lowerCaseName) =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === lowerCaseName,
  )?.[1];

const validateDownload = (
  { statusCode, headers, bytesWritten },
  expectedContentType,
) => {
  if (statusCode !== 200) {
    throw new Error(`Download status must be 200, received ${statusCode}`);
  }
  const contentType = getHeader(headers, 'content-type')
    ?.split(';')[0]
    .trim()
    .toLowerCase();
  if (contentType !== expectedContentType) {
    throw new Error(
      `Download Content-Type must be ${expectedContentType}, received ${contentType}`,
    );
  }
  const minimumByteCount = Number(getHeader(headers, 'content-length')) || 1;
  if (bytesWritten < minimumByteCount) {
    throw new Error(
      `Download body must have at least ${minimumByteCount} bytes, received ${bytesWritten}`,
    );
  }
};

const replaceFile = async (sourcePath, targetPath) => {
  const targetDirectory = targetPath.slice(0, targetPath.lastIndexOf('/'));
  await mkdir(targetDirectory, { NSURLIsExcludedFromBackupKey: true });
  // moveFile does not overwrite on iOS.
  await deletePath(targetPath);
  await moveFile(sourcePath, targetPath);
};

export const files = {
  async downloadFile({ fileName, contentType, ...request }) {
    const targetPath = getFilePath(fileName);
    // The system purges the cache directory, also if the app is killed during the download.
    const temporaryPath = `${CachesDirectoryPath}/${generateId()}.download`;
    try {
      const result = await runDownloadJob({
        ...request,
        filePath: temporaryPath,
      });
      validateDownload(result, contentType);
      await replaceFile(temporaryPath, targetPath);
    } finally {
      await deletePath(temporaryPath);
    }
  },
  hasFile: async fileName => exists(getFilePath(fileName)),
  deleteDirectory: async directoryName =>
    deletePath(getFilePath(directoryName)),
  getFileUri,
};
