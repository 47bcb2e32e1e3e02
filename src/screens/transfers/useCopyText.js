import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useAdapters } from '../../hooks/useAdapters';

export const useCopyText = () => {
  const { t } = useTranslation('treasury');
  const { clipboard } = useAdapters();
  const showToast = useToast();

  return text => {
    clipboard.copyText(text);
    showToast(t('transfer.copied', { text }));
  };
};
