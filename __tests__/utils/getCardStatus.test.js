import { getCardStatus } from '../../src/utils/getCardStatus';
import { buildMemberCard } from '../support/accountBuilders';

// A card valid until 10 July in a foundation at UTC+1.
const card = buildMemberCard({
  expiringAt: '2027-06-09T23:00:00.000Z',
  expiresAt: '2027-07-10T23:00:00.000Z',
});

test.each([
  ['2027-06-09T22:59:59Z', 'active'],
  ['2027-06-09T23:00:00Z', 'expiring'],
  ['2027-07-10T22:59:59Z', 'expiring'],
  ['2027-07-10T23:00:00Z', 'expired'],
])('at %s the card is %s', (instant, status) => {
  expect(getCardStatus(card, Date.parse(instant))).toBe(status);
});

test('a phone clock set back does not revive an expired card', () => {
  expect(getCardStatus({ ...card, status: 'expired' }, 0)).toBe('expired');
});
