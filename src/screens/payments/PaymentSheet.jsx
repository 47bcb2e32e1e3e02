import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useConfig } from '../../hooks/useConfig';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentDefaults } from '../../hooks/usePaymentDefaults';
import { useStartPayment } from '../../hooks/useStartPayment';
import { spacing } from '../../theme';
import { PaymentMethodList } from './PaymentMethodList';
import { listPaymentMethods } from './paymentMethods';
import { useOpenCheckout } from './useOpenCheckout';
import { usePaymentBlocker } from './usePaymentBlocker';

/**
 * Selects a method, starts a payment of any kind and opens its status or instructions.
 * Keep it mounted while hidden: it holds the idempotency keys of earlier attempts.
 *
 * `request` holds `currency` and the other fields that identify the payment.
 * `createIntent` receives them with `method` and `idempotencyKey`.
 * `onStart(paymentId)`, which reports a checkout and not a transfer, and
 * `onFieldErrors(fieldErrors)` are optional.
 */
export const PaymentSheet = ({
  visible,
  onClose,
  amountMinor,
  description,
  request,
  createIntent,
  onStart,
  onFieldErrors,
}) => {
  const { currency } = request;
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const openCheckout = useOpenCheckout();
  const configQuery = useConfig();
  const defaults = usePaymentDefaults();
  const blocker = usePaymentBlocker(currency);
  const { mutate, reset, isPending, error } = useStartPayment(createIntent);
  const [chosenMethod, setChosenMethod] = useState(null);

  const methods = listPaymentMethods(configQuery.data, currency);
  const method = [chosenMethod, defaults.method, ...methods].find(candidate =>
    methods.includes(candidate),
  );

  const isTransfer = method === 'transfer';

  const closeSheet = () => {
    reset();
    onClose();
  };

  const showPayment = ({ paymentId, checkoutUrl }) => {
    defaults.saveChoice({ currency, method });
    closeSheet();
    if (isTransfer) {
      navigation.navigate('TransferInstructions', { paymentId });
      return;
    }
    onStart?.(paymentId);
    navigation.navigate('PaymentStatus', { paymentId });
    if (checkoutUrl) {
      openCheckout(checkoutUrl);
    }
  };

  const reportFieldErrors = ({ fieldErrors = {} }) => {
    if (fieldErrors.method) {
      configQuery.refetch();
    } else if (onFieldErrors && Object.keys(fieldErrors).length > 0) {
      closeSheet();
      onFieldErrors(fieldErrors);
    }
  };

  // These callbacks run for the latest call only, so a double tap opens checkout once.
  const confirmPayment = () =>
    mutate(
      { ...request, method },
      { onSuccess: showPayment, onError: reportFieldErrors },
    );

  const errorMessage =
    error &&
    getErrorMessage(Object.values(error.fieldErrors ?? {})[0] ?? error);

  return (
    <BottomSheet
      visible={visible}
      onClose={() => !isPending && closeSheet()}
      title={formatMoney(amountMinor, currency)}
      titleVariant="display"
      subtitle={description}
      footer={
        <>
          {error || blocker ? (
            <Notice
              tone={error ? 'danger' : 'warning'}
              message={errorMessage ?? blocker}
            />
          ) : null}
          <Button
            label={t(isTransfer ? 'treasury:sheet.confirm' : 'sheet.confirm')}
            busy={isPending}
            disabled={Boolean(blocker) || !method}
            onPress={confirmPayment}
          />
          <View style={styles.assurance}>
            <Icon
              name={isTransfer ? 'info' : 'lock'}
              size={13}
              color="textMuted"
            />
            <AppText variant="small" color="textMuted" style={styles.shrink}>
              {t(isTransfer ? 'treasury:sheet.assurance' : 'sheet.securePage')}
            </AppText>
          </View>
        </>
      }
    >
      <PaymentMethodList
        methods={methods}
        value={method}
        onChange={setChosenMethod}
        disabled={isPending}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
});
