import { useCachedPhoto } from './useCachedPhoto';
import { useMemberCard, useMembership } from './useMembership';

/** Stores the card and its photo as soon as they exist, so that a card never opened works offline. */
export const useMemberCardSync = () => {
  useMembership();
  useMemberCard();
  useCachedPhoto();
};
