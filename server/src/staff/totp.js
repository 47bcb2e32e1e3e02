import { TOTP } from 'otpauth';
import QRCode from 'qrcode';
import { createStaffError } from './staffErrorCodes.js';

export const isTotpEnrolled = staffUser => staffUser.totpLastCounter !== null;

/** Stores a new secret. It can be replaced until a code confirms it. */
export async function issueTotpSecret(database, staffUser) {
  const totp = new TOTP({ issuer: 'Yiriwa', label: staffUser.email });
  const rowCount = await database('staff_users')
    .where({ id: staffUser.id, totpLastCounter: null })
    .update({ totpSecret: totp.secret.base32 });
  if (rowCount === 0) {
    throw createStaffError(
      'totp_already_enrolled',
      'The account already has an authenticator',
    );
  }
  const uri = totp.toString();
  return {
    secret: totp.secret.base32,
    uri,
    qrCodeUrl: await QRCode.toDataURL(uri),
  };
}

/**
 * Returns whether `code` is valid and newer than the last accepted one. The
 * conditional update lets one of two concurrent uses succeed.
 */
export async function consumeTotpCode(
  transaction,
  { id, totpSecret },
  { code, now },
) {
  const totp = new TOTP({ secret: totpSecret });
  const timestamp = now.getTime();
  const delta = totp.validate({
    token: code.replace(/\D/g, ''),
    timestamp,
    window: 1,
  });
  if (delta === null) {
    return false;
  }
  const counter = totp.counter({ timestamp }) + delta;
  const rowCount = await transaction('staff_users')
    .where({ id, totpSecret })
    .whereRaw('coalesce(totp_last_counter, 0) < ?', [counter])
    .update({ totpLastCounter: counter });
  return rowCount === 1;
}
