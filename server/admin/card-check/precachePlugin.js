import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

const ENTRY_NAME = 'card-check';

function listChunkFiles(bundle, fileName) {
  const { imports, viteMetadata } = bundle[fileName];
  return [
    fileName,
    ...viteMetadata.importedCss,
    ...viteMetadata.importedAssets,
    ...imports.flatMap(importedName => listChunkFiles(bundle, importedName)),
  ];
}

/** Emits the card check's service worker, with the files of that entry alone. */
export const createPrecachePlugin = base => ({
  name: 'card-check-precache',
  enforce: 'post',
  generateBundle(options, bundle) {
    const entry = Object.values(bundle).find(
      file => file.isEntry && file.name === ENTRY_NAME,
    );
    // Every browser with service workers reads WOFF2, and never asks for WOFF.
    const fileNames = [
      ...new Set(listChunkFiles(bundle, entry.fileName)),
    ].filter(name => !name.endsWith('.woff'));
    const urls = JSON.stringify(
      [`${ENTRY_NAME}/`, ...fileNames].map(name => base + name),
    );
    const buildId = createHash('sha256')
      .update(urls)
      .update(bundle[`${ENTRY_NAME}/index.html`].source)
      .digest('hex');
    const workerSource = readFileSync(
      new URL('serviceWorker.js', import.meta.url),
      'utf8',
    );
    this.emitFile({
      type: 'asset',
      fileName: `${ENTRY_NAME}/serviceWorker.js`,
      source: `const BUILD_ID = '${buildId}';\nconst PRECACHE_URLS = ${urls};\n${workerSource}`,
    });
  },
});
