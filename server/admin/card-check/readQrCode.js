import jsQR from 'jsqr';

const FRAME_SIZE = 960;
// A small code needs detail, and a photo of a screen needs its moiré averaged out.
const PHOTO_SIZES = [1000, 2000, 500];

const canvas = document.createElement('canvas');

function decodeImage(image, { width, height, maxSize }) {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
  return (
    jsQR(data, canvas.width, canvas.height, { inversionAttempts: 'dontInvert' })
      ?.data || null
  );
}

/** Returns the text of the QR code in the video's current frame, or null. */
export function readVideoFrame(video) {
  const { videoWidth: width, videoHeight: height } = video;
  return width > 0
    ? decodeImage(video, { width, height, maxSize: FRAME_SIZE })
    : null;
}

/** Returns the text of the QR code in an image file, or null. */
export async function readPhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return null;
  }
  const { width, height } = bitmap;
  const text = PHOTO_SIZES.reduce(
    (foundText, maxSize) =>
      foundText ?? decodeImage(bitmap, { width, height, maxSize }),
    null,
  );
  bitmap.close();
  return text;
}
