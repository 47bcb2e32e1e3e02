import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { storeImage } from '../../src/lib/images.js';

const RENDER_DENSITY_DPI = 130;

/** Returns a domain's illustration as JPEG bytes. */
export async function renderArtwork(domain, { mirrored = false } = {}) {
  const svg = await readFile(
    new URL(`artwork/cover-${domain}.svg`, import.meta.url),
  );
  return sharp(svg, { density: RENDER_DENSITY_DPI })
    .flop(mirrored)
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Stores a domain's illustration as an uploaded image, and returns its id. */
export async function storeArtwork(config, domain, options) {
  const bytes = await renderArtwork(domain, options);
  return storeImage(config, 'images', { bytes, field: 'image' });
}
