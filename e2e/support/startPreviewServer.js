import path from 'node:path';

import { build, preview } from 'vite';

const createViteConfig = () => ({
  configFile: path.join(__dirname, '../../dev/preview/vite.config.mjs'),
  logLevel: 'error',
  // Unminified, so that a page error has a readable stack.
  build: {
    outDir: path.join(process.env.E2E_TEMPORARY_DIRECTORY, 'preview'),
    minify: false,
    reportCompressedSize: false,
  },
  preview: { host: '127.0.0.1', port: 0 },
});

export const buildPreview = () => build(createViteConfig());

/** Serves the output of `buildPreview`. */
export const startPreviewServer = async () => {
  const server = await preview(createViteConfig());
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
};
