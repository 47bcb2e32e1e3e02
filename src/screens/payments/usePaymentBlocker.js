import { useTranslation } from 'react-i18next';

import { useConfig } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import { listPaymentMethods } from './paymentMethods';

/** The translated reason why no payment in `currency` can start, or null. */
export const usePaymentBlocker = currency => {
  const { t } = useTranslation('donations');
  const { data: config } = useConfig();
  const isOffline = useIsOffline();
  const hasMethod = code => listPaymentMethods(config, code).length > 0;

  if (isOffline) {
    return t('blockers.offline');
  }
  if (!config || hasMethod(currency)) {
    return null;
  }
  return Object.keys(config.currencies).some(hasMethod)
    ? t('blockers.noMethodInCurrency')
    : t('blockers.noMethod');
};
