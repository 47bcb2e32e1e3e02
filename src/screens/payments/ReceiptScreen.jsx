import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import {
  hasUsableData,
  QueryFallback,
  RefreshFailureNotice,
} from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { usePayment } from '../../hooks/usePayment';
import { spacing } from '../../theme';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptCard } from './ReceiptCard';
import { CARD_OVERLAP, ReceiptHero } from './ReceiptHero';

/** Shows a payment of any status. `isNew` marks the end of a checkout. */
export const ReceiptScreen = ({ navigation, route }) => {
  const { paymentId, isNew = false } = route.params;
  const { t } = useTranslation('donations');
  const query = usePayment(paymentId);
  const payment = query.data;

  if (!hasUsableData(query)) {
    return (
      <Screen header={<Header title={t('receipt.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const closeReceipt = () =>
    isNew && payment.kind === 'donation'
      ? navigation.popTo('Tabs', { screen: 'Home' })
      : navigation.goBack();

  return (
    <Screen
      padded={false}
      statusBarStyle="light-content"
      onRefresh={query.refetch}
      header={
        <Header
          variant="overlay"
          title={t('receipt.title')}
          back={isNew ? 'close' : 'arrow'}
          onBack={closeReceipt}
        />
      }
      footer={
        <Button label={t('common:actions.done')} onPress={closeReceipt} />
      }
    >
      <ReceiptHero payment={payment} />
      <View style={styles.content}>
        <ReceiptCard payment={payment} />
        <RefreshFailureNotice query={query} />
        {payment.underReview && (
          <Notice tone="warning" message={t('status.underReview')} />
        )}
        <ReceiptActions payment={payment} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.cardGap,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.gutter,
  },
});
