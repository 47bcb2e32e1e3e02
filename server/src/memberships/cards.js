import { addToDate, getStartOfDay, getToday } from '../lib/dates.js';
import { createError } from '../lib/errors.js';
import { getImageUrl } from '../lib/images.js';
import { EXPIRING_DAY_COUNT, getMembershipStatus } from './dates.js';
import { signCard } from './signingKeys.js';

/** Returns the signed card of a users row, or throws a 404 when it has no membership. */
export async function issueMemberCard(context, user) {
  const { config } = context;
  const { memberNumber, membershipEndDate: validUntil } = user;
  if (!validUntil) {
    throw createError('not_found', 'The user has no membership');
  }
  const getInstantAfterDays = days =>
    getStartOfDay(addToDate(validUntil, { days }), config.timeZone);
  return {
    userId: user.id,
    memberNumber,
    fullName: user.fullName,
    photoUrl: getImageUrl(config, 'photos', user.photoId),
    status: getMembershipStatus(validUntil, getToday(context)),
    validFrom: user.membershipStartDate,
    validUntil,
    expiringAt: getInstantAfterDays(-EXPIRING_DAY_COUNT),
    expiresAt: getInstantAfterDays(1),
    qrPayload: await signCard(context, { memberNumber, validUntil }),
  };
}
