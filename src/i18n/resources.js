import enAccounts from './en/accounts.json';
import enCommon from './en/common.json';
import enDonations from './en/donations.json';
import enErrors from './en/errors.json';
import enMessaging from './en/messaging.json';
import enReading from './en/reading.json';
import enTreasury from './en/treasury.json';
import frAccounts from './fr/accounts.json';
import frCommon from './fr/common.json';
import frDonations from './fr/donations.json';
import frErrors from './fr/errors.json';
import frMessaging from './fr/messaging.json';
import frReading from './fr/reading.json';
import frTreasury from './fr/treasury.json';

export const resources = {
  en: {
    accounts: enAccounts,
    common: enCommon,
    donations: enDonations,
    errors: enErrors,
    messaging: enMessaging,
    reading: enReading,
    treasury: enTreasury,
  },
  fr: {
    accounts: frAccounts,
    common: frCommon,
    donations: frDonations,
    errors: frErrors,
    messaging: frMessaging,
    reading: frReading,
    treasury: frTreasury,
  },
};
