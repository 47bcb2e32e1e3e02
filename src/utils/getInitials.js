const LETTER_PATTERN = /\p{L}/u;

/** The first letters of the first and last words of name, in upper case. */
export const getInitials = name => {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(LETTER_PATTERN) ?? []);
  const initials =
    letters.length > 2 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
};
