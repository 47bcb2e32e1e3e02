import jsQR from 'jsqr';
import { Path, Rect, Svg } from 'react-native-svg';

const IMAGE_SIZE = 600;
const SEGMENT_PATTERN = /M([\d.]+) ([\d.]+) L([\d.]+) /g;

/** Rasterises the SVG under `element`, whose path draws each run of dark modules as a line, and scans it. */
export const decodeQrCode = element => {
  const [origin, , viewBoxSize] = element
    .findByType(Svg)
    .props.viewBox.split(' ')
    .map(Number);
  const {
    d: pathData,
    stroke,
    strokeWidth: moduleSize,
  } = element.findByType(Path).props;
  const toPixel = coordinate =>
    Math.round(((coordinate - origin) / viewBoxSize) * IMAGE_SIZE);

  const pixels = new Uint8ClampedArray(IMAGE_SIZE ** 2 * 4).fill(255);
  for (const match of pathData.matchAll(SEGMENT_PATTERN)) {
    const [startX, centerY, endX] = match.slice(1).map(Number);
    const endRow = toPixel(centerY + moduleSize / 2);
    for (let row = toPixel(centerY - moduleSize / 2); row < endRow; row += 1) {
      const offset = row * IMAGE_SIZE;
      pixels.fill(
        0,
        (offset + toPixel(startX)) * 4,
        (offset + toPixel(endX)) * 4,
      );
    }
  }

  return {
    text: jsQR(pixels, IMAGE_SIZE, IMAGE_SIZE)?.data,
    color: stroke,
    backgroundColor: element.findByType(Rect).props.fill,
    marginModuleCount: -origin / moduleSize,
  };
};
