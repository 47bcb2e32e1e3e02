import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

// iOS cannot present its viewer while a modal is being dismissed.
const DISMISSAL_DELAY_MS = 400;

/** The actions on a downloaded report. */
export const ReportOptionsSheet = ({
  title,
  subtitle,
  isOutdated,
  onOpenSavedCopy,
  onRemove,
  onClose,
}) => {
  const { t } = useTranslation('reading');
  const openSavedCopy = () => {
    onClose();
    setTimeout(onOpenSavedCopy, DISMISSAL_DELAY_MS);
  };
  const removeCopy = () => {
    onClose();
    onRemove();
  };

  return (
    <BottomSheet visible title={title} subtitle={subtitle} onClose={onClose}>
      {isOutdated && (
        <Button
          variant="outline"
          icon="file-text"
          label={t('reports.actions.openEarlier')}
          onPress={openSavedCopy}
        />
      )}
      <Button
        variant="danger"
        icon="trash-2"
        label={t('reports.actions.remove')}
        onPress={removeCopy}
      />
    </BottomSheet>
  );
};
