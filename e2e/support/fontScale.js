/** The phone's text size setting that a run emulates: 2 is 200%. */
export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

if (!(FONT_SCALE > 0)) {
  throw new Error(
    `FONT_SCALE must be a positive number, received ${process.env.FONT_SCALE}`,
  );
}
