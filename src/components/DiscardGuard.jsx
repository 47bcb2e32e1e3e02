import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

/** While `enabled`, asks before the screen closes by a button, a gesture or Android's back. */
export const DiscardGuard = ({ enabled }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(enabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
};
