/** Replaces spaces with no-break spaces, so that a line wraps before `text` and not inside it. */
export const keepOnOneLine = text => text.replace(/ /g, '\u00A0');
