import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OptionRow } from '../../components/OptionRow';
import { spacing } from '../../theme';
import { PAYMENT_METHOD_ICONS } from './paymentMethods';

export const PaymentMethodList = ({ methods, value, onChange, disabled }) => {
  const { t } = useTranslation('donations');
  return (
    <View role="radiogroup" aria-label={t('sheet.payWith')} style={styles.list}>
      <AppText variant="label">{t('sheet.payWith')}</AppText>
      {methods.map(method => (
        <OptionRow
          key={method}
          icon={PAYMENT_METHOD_ICONS[method]}
          title={t(`methods.${method}`)}
          subtitle={t(`methodHints.${method}`)}
          selected={method === value}
          disabled={disabled}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
