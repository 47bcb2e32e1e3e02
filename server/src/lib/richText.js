/**
 * Stored rich text refers to images by their path under /media/, so that it
 * survives a change of PUBLIC_URL. Returns it with absolute image URLs.
 */
export function resolveImageUrls(config, html) {
  return html.replaceAll(
    '<img src="/media/',
    `<img src="${config.publicUrl}/media/`,
  );
}
