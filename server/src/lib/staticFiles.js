import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(
  new URL('../../public', import.meta.url),
);
const BACK_OFFICE_DIRECTORY = fileURLToPath(
  new URL('../../admin/dist', import.meta.url),
);
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource/inter'),
);

function serveImages(directory, cacheControl) {
  return express.static(directory, {
    index: false,
    redirect: false,
    setHeaders: response =>
      response.set({
        'Cache-Control': cacheControl,
        'Cross-Origin-Resource-Policy': 'cross-origin',
      }),
  });
}

export function registerStaticFiles(app, { mediaDirectory }) {
  app.use(
    '/media/images',
    serveImages(
      path.join(mediaDirectory, 'images'),
      'public, max-age=31536000, s-maxage=86400, immutable',
    ),
  );
  // A shared cache could keep a photo after its owner deleted it.
  app.use(
    '/media/photos',
    serveImages(
      path.join(mediaDirectory, 'photos'),
      'private, max-age=31536000, immutable',
    ),
  );
  app.use('/assets/inter', express.static(FONT_DIRECTORY, { maxAge: '30d' }));
  app.use('/assets', express.static(PUBLIC_DIRECTORY));
  app.use('/admin', express.static(BACK_OFFICE_DIRECTORY));
}
