import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before an action. destructive makes the confirm button red. */
export const ConfirmSheet = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  disabled = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation('common');
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button
            variant="link"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      {message ? <AppText color="textMuted">{message}</AppText> : null}
      {children}
    </BottomSheet>
  );
};
