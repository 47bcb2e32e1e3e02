import { existsSync } from 'node:fs';
import path from 'node:path';

import { build, preview } from 'vite';

/** Serves a static build of the preview, which is built once per run. */
export const startPreviewServer = async () => {
  const outputDirectory = path.join(
    process.env.E2E_TEMPORARY_DIRECTORY,
    'preview',
  );
  const config = {
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mjs'),
    logLevel: 'error',
    // Unminified, so that a page error has a readable stack.
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
  if (!existsSync(path.join(outputDirectory, 'index.html'))) {
    await build(config);
  }
  const server = await preview(config);

  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
};
