// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const { checkAutolinking, checkBundle } = require('./bundleChecks');

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const outputDirectory = path.join(projectDirectory, 'build/native');

const getPackageFilePath = (packageName, fileName) =>
  path.join(
    path.dirname(require.resolve(`${packageName}/package.json`)),
    fileName,
  );

// The output is captured, so that it is shown only when the command fails.
const runCommand = (executablePath, commandArguments) => {
  try {
    return execFileSync(executablePath, commandArguments, {
      cwd: projectDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
};

const runReactNativeScript = (scriptName, scriptArguments) =>
  runCommand(process.execPath, [
    getPackageFilePath('react-native', scriptName),
    ...scriptArguments,
  ]);

const runAutolinking = () => {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  checkAutolinking(config, PLATFORMS);
  console.log(
    `Autolinking: ${Object.keys(config.dependencies).length} libraries`,
  );
};

const runCodegen = () => {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${projectDirectory}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
  console.log('Codegen: succeeded');
};

const buildBundle = platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  // Like Gradle and Xcode, leave minification to hermesc.
  runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode, as in both release builds.
  runCommand(
    getPackageFilePath(
      'hermes-compiler',
      `hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );

  const sizeBytes = statSync(bytecodePath).size;
  const sourcePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  checkBundle({ platform, sizeBytes, sourcePaths, projectDirectory });
  console.log(
    `build/native/${platform}.hbc: ${(sizeBytes / 1e6).toFixed(2)} MB`,
  );
};

try {
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runAutolinking();
  runCodegen();
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
