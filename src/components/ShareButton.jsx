import { useTranslation } from 'react-i18next';
import { useAdapters } from '../hooks/useAdapters';
import { IconButton } from './IconButton';
import { useToast } from './Toast';

/** Opens the system's share sheet with a link (url) or a downloaded PDF (fileName). */
export const ShareButton = ({ title, url, fileName }) => {
  const { t } = useTranslation('reading');
  const { sharing } = useAdapters();
  const showToast = useToast();

  const shareItem = () => {
    const result = fileName
      ? sharing.sharePdf({ title, fileName })
      : sharing.shareLink({ title, url });
    return result.catch(() =>
      showToast(t('sharing.failed'), { tone: 'danger' }),
    );
  };

  return (
    <IconButton
      icon="share-2"
      label={t('common:actions.share')}
      onPress={shareItem}
    />
  );
};
