/** Rewrites an API image URL, which names the large size, to size: small, medium or large. */
export const getImageVariantUrl = (url, size) =>
  url.replace(/\/large\.webp$/, `/${size}.webp`);
