import {
  getCardStatus,
  isSignedByUnknownKey,
  verifyCard,
} from '../../src/members/verifyCard.js';
import { fetchJson } from './fetchJson.js';
import { readOfflineData } from './offlineData.js';

async function checkOffline(qrPayload) {
  const offlineData = readOfflineData();
  // The stored keys lack any that is newer than the download, or that was retired.
  if (!offlineData || isSignedByUnknownKey(qrPayload, offlineData.keys)) {
    return { status: 'unchecked' };
  }
  // The Swedish date format is YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv', {
    timeZone: offlineData.timeZone,
  });
  const card = await verifyCard(qrPayload, offlineData.keys);
  return {
    ...card,
    today,
    status: card ? getCardStatus(card.validUntil, today) : 'not_genuine',
  };
}

/**
 * Returns the result for scanned text, with its `source`: online, offline or
 * signedOut. The server is asked first, so that a refunded card never shows as
 * valid while the answer is on its way.
 */
export async function checkCard(qrPayload) {
  try {
    return {
      ...(await fetchJson('/staff/card-checks', { body: { qrPayload } })),
      source: 'online',
    };
  } catch (error) {
    return {
      ...(await checkOffline(qrPayload)),
      source: error.status === 401 ? 'signedOut' : 'offline',
    };
  }
}
