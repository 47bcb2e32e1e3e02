import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePersistedStoreApi } from '../../hooks/usePersistedStore';
import { outboxStore } from '../../stores/outboxStore';
import { spacing } from '../../theme';

export const FailedMessageActions = ({ clientMessageId, errorCode }) => {
  const { t } = useTranslation('messaging');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { retryEntries, removeEntry } =
    usePersistedStoreApi(outboxStore).getState();
  const [isConfirming, setIsConfirming] = useState(false);
  const failureText =
    errorCode === 'unreachable'
      ? t('thread.statuses.failed')
      : `${t('thread.statuses.failed')} · ${getErrorMessage(errorCode)}`;
  useAnnouncement(failureText);

  return (
    <>
      <AppText role="alert" variant="label" color="danger" align="right">
        {failureText}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="link"
          label={t('thread.discard.action')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="link"
          icon="rotate-cw"
          label={t('common:actions.retry')}
          disabled={isOffline}
          onPress={() => retryEntries(clientMessageId)}
        />
      </View>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('thread.discard.title')}
        message={t('thread.discard.message')}
        confirmLabel={t('thread.discard.confirm')}
        onConfirm={() => removeEntry(clientMessageId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
});
