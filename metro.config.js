const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'build'];

// Anchored at the project root: libraries have directories with the same names.
const createDirectoryPattern = directoryName => {
  const directoryPath = path.join(__dirname, directoryName);
  return new RegExp(
    `^${directoryPath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}([\\\\/]|$)`,
  );
};

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
