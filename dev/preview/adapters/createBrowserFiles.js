import { downloadBlob } from '../../fakes/downloadBlob';

const getCacheKey = fileName => `/${encodeURIComponent(fileName)}`;
const getFileName = request =>
  decodeURIComponent(new URL(request.url).pathname.slice(1));

/**
 * Keeps files in Cache Storage, where they survive a reload. `getFileUri` is
 * synchronous, so each stored file gets its object URL here.
 */
export const createBrowserFiles = async () => {
  const cache = await caches.open('files');
  const urisByFileName = new Map();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request)).blob();
    urisByFileName.set(getFileName(request), URL.createObjectURL(blob));
  }

  const deleteFile = async fileName => {
    urisByFileName.delete(fileName);
    await cache.delete(getCacheKey(fileName));
  };

  return {
    downloadFile: async ({ fileName, ...request }) => {
      const blob = await downloadBlob(request);
      await cache.put(getCacheKey(fileName), new Response(blob));
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },
    hasFile: async fileName => urisByFileName.has(fileName),
    deleteDirectory: async directoryName => {
      const fileNames = [...urisByFileName.keys()].filter(fileName =>
        fileName.startsWith(`${directoryName}/`),
      );
      await Promise.all(fileNames.map(deleteFile));
    },
    getFileUri: fileName => urisByFileName.get(fileName) ?? 'about:blank',
  };
};
