import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCancelTransfer } from '../../hooks/useTransfer';

export const CancelTransferButton = ({ paymentId }) => {
  const { t } = useTranslation('treasury');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { mutate, reset, isPending, error } = useCancelTransfer(paymentId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const closeSheet = () => {
    reset();
    setIsSheetVisible(false);
  };

  return (
    <>
      <Button
        variant="link"
        label={t('cancel.open')}
        disabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        busy={isPending}
        disabled={isOffline}
        onConfirm={() => mutate()}
        onClose={closeSheet}
      >
        {error ? (
          <Notice tone="danger" message={getErrorMessage(error)} />
        ) : null}
      </ConfirmSheet>
    </>
  );
};
