/**
 * The status of a stored card at the instant `nowMs`. The card's instants are in the
 * foundation's time zone. A phone whose clock is behind cannot revive a card.
 */
export const getCardStatus = ({ status, expiringAt, expiresAt }, nowMs) => {
  if (status === 'expired' || nowMs >= Date.parse(expiresAt)) {
    return 'expired';
  }
  return nowMs >= Date.parse(expiringAt) ? 'expiring' : status;
};
