import { getInitials } from '../../src/utils/getInitials';

test.each([
  ['Awa Ndoye', 'AN'],
  ['  fatou  ', 'F'],
  ['Mame Diarra Bousso Sow', 'MS'],
  ['Ɗemba Kɔnɛ', 'ƊK'],
  ['e\u0301lise (Ba)', 'ÉB'],
  ['🙂 123', ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
