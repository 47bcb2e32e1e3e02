import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useAdapters } from '../../hooks/useAdapters';

/** Returns `openCheckout(checkoutUrl)`. Payment details are typed in the system browser only. */
export const useOpenCheckout = () => {
  const { t } = useTranslation('donations');
  const { links } = useAdapters();
  const showToast = useToast();

  return checkoutUrl =>
    links
      .openUrl(checkoutUrl)
      .catch(() => showToast(t('status.browserFailed'), { tone: 'danger' }));
};
