import { sumUserDonationsThisYear } from '../donations/totals.js';
import { getToday, getYear } from '../lib/dates.js';
import { requireRecord } from '../lib/errors.js';
import { getImageUrl } from '../lib/images.js';
import { keepValue, parseFields } from '../lib/parseFields.js';
import { normalizeText, parseRequiredText } from '../lib/text.js';
import { parseCountry, parsePhone } from './contactDetails.js';
import { updateUser } from './repository.js';

/** Returns the API's User for a users row. */
export async function buildProfile(context, user) {
  return {
    id: user.id,
    email: user.email,
    fullName: user.fullName,
    phone: user.phone,
    country: user.country,
    city: user.city,
    photoUrl: getImageUrl(context.config, 'photos', user.photoId),
    language: user.language,
    memberNumber: user.memberNumber,
    createdAt: user.createdAt,
    donatedThisYear: {
      year: getYear(getToday(context)),
      totals: await sumUserDonationsThisYear(context, user.id),
    },
  };
}

/** Returns the users columns for the editable fields that `fields` holds, or throws a field error. */
export function parseProfileChanges(user, fields) {
  const getCountry = () =>
    'country' in fields ? parseCountry(fields.country) : user.country;
  return parseFields(fields, {
    fullName: parseRequiredText,
    country: parseCountry,
    phone: text => parsePhone(text, getCountry()),
    city: normalizeText,
    language: keepValue,
  });
}

/** Changes the editable fields that `fields` holds, and returns the users row. */
export async function updateProfile({ database }, user, fields) {
  const changes = parseProfileChanges(user, fields);
  if (Object.keys(changes).length === 0) {
    return user;
  }
  return requireRecord(await updateUser(database, user.id, changes), 'User');
}
