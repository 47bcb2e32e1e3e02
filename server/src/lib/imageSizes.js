/** Rewrites every image URL in `text` to `size`. The back office imports this, so it uses no Node API. */
export function selectImageSize(text, size) {
  return text?.replaceAll('/large.webp', `/${size}.webp`);
}
