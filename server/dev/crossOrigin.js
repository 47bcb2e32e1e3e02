import cors from 'cors';

/** Lets the browser preview, which runs on another loopback port, call the API. */
export const allowPreviewOrigin = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  exposedHeaders: ['ETag', 'Retry-After'],
});
