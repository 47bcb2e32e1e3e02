import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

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
  const closeAndRun = action => () => {
    onClose();
    action();
  };

  return (
    <BottomSheet visible title={title} subtitle={subtitle} onClose={onClose}>
      {isOutdated && (
        <Button
          variant="outline"
          icon="file-text"
          label={t('reports.actions.openEarlier')}
          onPress={closeAndRun(onOpenSavedCopy)}
        />
      )}
      <Button
        variant="danger"
        icon="trash-2"
        label={t('reports.actions.remove')}
        onPress={closeAndRun(onRemove)}
      />
    </BottomSheet>
  );
};
