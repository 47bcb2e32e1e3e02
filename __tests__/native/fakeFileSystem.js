/** In-memory @dr.pogodin/react-native-fs that rejects where the library does on iOS. */
export const createFakeFileSystem = () => {
  const contentsByPath = new Map();
  const findPaths = path =>
    [...contentsByPath.keys()].filter(
      key => key === path || key.startsWith(`${path}/`),
    );

  return {
    __esModule: true,
    contentsByPath,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    mkdir: jest.fn(),
    exists: async path => findPaths(path).length > 0,
    async unlink(path) {
      const paths = findPaths(path);
      if (paths.length === 0) {
        throw new Error(`ENOENT: ${path}`);
      }
      paths.forEach(key => contentsByPath.delete(key));
    },
    async moveFile(sourcePath, targetPath) {
      if (contentsByPath.has(targetPath)) {
        throw new Error(`EEXIST: ${targetPath}`);
      }
      contentsByPath.set(targetPath, contentsByPath.get(sourcePath));
      contentsByPath.delete(sourcePath);
    },
  };
};
