import QRCode from 'qrcode';
import { getToday } from '../lib/dates.js';
import { getImageUrl } from '../lib/images.js';
import { issueMemberCard } from '../memberships/cards.js';
import { getFoundationDetails } from '../settings/repository.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { requireUser } from './directory.js';
import { getCardStatus, verifyCard } from './verifyCard.js';

const QR_MARGIN_MODULE_COUNT = 4;

export async function issuePrintableCard(context, staffUser, userId) {
  const { database } = context;
  const user = await requireUser(database, userId);
  const card = await issueMemberCard(context, user);
  const foundation = await getFoundationDetails(database);
  const svg = await QRCode.toString(card.qrPayload, {
    type: 'svg',
    margin: QR_MARGIN_MODULE_COUNT,
  });
  await recordAuditEvent(database, staffUser, {
    action: 'export',
    resourceType: 'memberCard',
    resourceId: userId,
  });
  return {
    ...card,
    foundationName: foundation.name,
    qrCodeUrl: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
}

/** Unlike the published list, this holds the keys whose cards have all expired. */
async function listAllPublicKeys(database) {
  const keys = await database('card_signing_keys');
  return keys.map(({ keyId, publicJwk }) => ({ ...publicJwk, kid: keyId }));
}

/** Only a refund moves a membership's end to before a date that was signed. */
function getCurrentStatus(card, endDate, today) {
  const status = endDate ? getCardStatus(endDate, today) : 'expired';
  const isRefunded = !endDate || endDate < card.validUntil;
  return status === 'expired' && isRefunded ? 'refunded' : status;
}

/**
 * Checks a scanned card against the current membership. It takes the signed
 * payload and not a number, so that an editor cannot browse the member list.
 */
export async function checkCard(context, qrPayload) {
  const { database, config } = context;
  const card = await verifyCard(qrPayload, await listAllPublicKeys(database));
  if (!card) {
    return { status: 'not_genuine' };
  }
  const { memberNumber } = card;
  const user = await database('users').where({ memberNumber }).first();
  if (!user) {
    return { status: 'deleted', memberNumber };
  }
  return {
    status: getCurrentStatus(card, user.membershipEndDate, getToday(context)),
    memberNumber,
    validUntil: user.membershipEndDate,
    printedValidUntil: card.validUntil,
    fullName: user.fullName,
    photoUrl: getImageUrl(config, 'photos', user.photoId),
  };
}
