/** The length that the server checks: Unicode code points, trimmed and in NFC. */
export const countCodePoints = text => [...text.normalize('NFC').trim()].length;
