import { validateFileName } from '../../src/native/validateFileName';
import { downloadBlob } from './downloadBlob';

/**
 * Downloads over HTTP into `blobsByFileName`. Changing `documentsDirectory`
 * simulates the directory move of an iOS update.
 */
export const createFakeFiles = ({ stallTimeoutMs } = {}) => {
  const blobsByFileName = new Map();

  const files = {
    blobsByFileName,
    documentsDirectory: '/documents',
    downloadFile: async ({ fileName, ...request }) => {
      validateFileName(fileName);
      const blob = await downloadBlob({ ...request, stallTimeoutMs });
      blobsByFileName.set(fileName, blob);
    },
    hasFile: async fileName => blobsByFileName.has(fileName),
    deleteDirectory: async directoryName => {
      [...blobsByFileName.keys()]
        .filter(fileName => fileName.startsWith(`${directoryName}/`))
        .forEach(fileName => blobsByFileName.delete(fileName));
    },
    getFileUri: fileName => `file://${files.documentsDirectory}/${fileName}`,
  };
  return files;
};
