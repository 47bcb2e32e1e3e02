import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { isPaidStatus } from '../../hooks/usePayment';
import { usePaymentPolling } from '../../hooks/usePaymentPolling';
import { radii, spacing } from '../../theme';
import { FailedPayment } from './FailedPayment';
import { PendingPayment } from './PendingPayment';

const StatusSkeleton = () => (
  <View style={styles.skeleton}>
    <SkeletonBlock width={116} height={116} radius={radii.pill} />
    <SkeletonBlock width="55%" height={22} />
    <SkeletonBlock width="80%" />
    <SkeletonBlock width="65%" />
  </View>
);

export const PaymentStatusScreen = ({ navigation, route: { params } }) => {
  const { paymentId } = params;
  const { t } = useTranslation('donations');
  const { query, isPolling, restartPolling } = usePaymentPolling(paymentId);
  const isFocused = useIsFocused();
  const isPaid = isPaidStatus(query.data?.status);
  const isUnpaidTransfer = query.data?.method === 'transfer' && !isPaid;

  // The return link replaces the params object of a screen that is already open.
  useEffect(restartPolling, [restartPolling, params]);

  useEffect(() => {
    if (isPaid && isFocused) {
      // popTo replaces this screen, or returns to a Receipt that is already open.
      navigation.popTo('Receipt', { paymentId, isNew: true });
    }
  }, [isPaid, isFocused, navigation, paymentId]);

  useEffect(() => {
    if (isUnpaidTransfer && isFocused) {
      navigation.popTo('TransferInstructions', { paymentId });
    }
  }, [isUnpaidTransfer, isFocused, navigation, paymentId]);

  return (
    <Screen header={<Header title={t('status.title')} />}>
      <QueryView query={query} skeleton={<StatusSkeleton />}>
        {payment => (
          <>
            {payment.status === 'failed' && <FailedPayment payment={payment} />}
            {payment.status === 'pending' && (
              <PendingPayment
                payment={payment}
                isPolling={isPolling}
                onCheckAgain={restartPolling}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingTop: 120 },
});
