const path = require('node:path');

const MAX_BUNDLE_SIZE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^dev[\\/]|(^|[\\/])node_modules[\\/]react-native-web[\\/]/;

/** `config` is the output of `react-native config`. */
const checkAutolinking = (config, platforms) => {
  for (const platform of platforms) {
    const unlinkedNames = Object.values(config.dependencies)
      .filter(library => !library.platforms[platform])
      .map(library => library.name);
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Autolinking found no ${platform} project in: ${unlinkedNames.join(', ')}`,
      );
    }
  }
};

/** `sourcePaths` are the absolute paths that a Metro source map lists. */
const checkBundle = ({
  platform,
  sizeBytes,
  sourcePaths,
  projectDirectory,
}) => {
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(path.relative(projectDirectory, sourcePath)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development modules:\n${forbiddenPaths.join('\n')}`,
    );
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} bytecode must be at most ${MAX_BUNDLE_SIZE_BYTES} bytes, received ${sizeBytes}`,
    );
  }
};

module.exports = { checkAutolinking, checkBundle };
