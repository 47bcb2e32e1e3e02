import sharp from 'sharp';

// Two medium covers and three small thumbnails keep Home's first screen under 150 kB.
const LIMITS_BY_SIZE = {
  small: { width: 240, maxByteCount: 10_000 },
  medium: { width: 720, maxByteCount: 55_000 },
  large: { width: 1440, maxByteCount: Infinity },
};

// Most images fit at the first step. A detailed one loses quality, then resolution.
const ENCODING_STEPS = [
  { quality: 70, scale: 1 },
  { quality: 50, scale: 1 },
  { quality: 50, scale: 0.85 },
  { quality: 45, scale: 0.7 },
  { quality: 40, scale: 0.55 },
  { quality: 35, scale: 0.4 },
];

async function encodeSize(bytes, { width, maxByteCount }) {
  const { data: pixels, info } = await sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
  })
    .resize({
      width,
      height: Math.round(width * 1.5),
      fit: 'inside',
      withoutEnlargement: true,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };

  let encodedBytes;
  for (const { quality, scale } of ENCODING_STEPS) {
    encodedBytes = await sharp(pixels, { raw })
      .resize(Math.ceil(info.width * scale))
      .webp({ quality })
      .toBuffer();
    if (encodedBytes.length <= maxByteCount) {
      break;
    }
  }
  return encodedBytes;
}

/** Returns a Map from each size's name to upright WebP bytes without metadata. */
export async function encodeSizes(bytes) {
  const bytesBySize = new Map();
  for (const [size, limits] of Object.entries(LIMITS_BY_SIZE)) {
    bytesBySize.set(size, await encodeSize(bytes, limits));
  }
  return bytesBySize;
}
