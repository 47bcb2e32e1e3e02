import { paymentPreferencesStore } from '../stores/paymentPreferencesStore';
import { useAdapters } from './useAdapters';
import { usePersistedStore } from './usePersistedStore';

const XOF_REGIONS = ['BF', 'BJ', 'CI', 'GW', 'ML', 'NE', 'SN', 'TG'];

/** The last used currency and method, else those of the phone's region. */
export const usePaymentDefaults = () => {
  const { deviceLocale } = useAdapters();
  const { lastCurrency, lastMethod, saveChoice } = usePersistedStore(
    paymentPreferencesStore,
  );
  const isXofRegion = XOF_REGIONS.includes(deviceLocale.getRegion());

  return {
    currency: lastCurrency ?? (isXofRegion ? 'XOF' : 'EUR'),
    method: lastMethod ?? (isXofRegion ? 'wallet' : 'card'),
    saveChoice,
  };
};
