import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../theme';
import { useCopyText } from './useCopyText';

const KIND_ICONS = { bank: 'home', mobileMoney: 'smartphone' };

const CopyRow = ({ label, value, copiedValue = value }) => {
  const { t } = useTranslation('treasury');
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
        <AppText selectable variant="bodyStrong">
          {value}
        </AppText>
      </View>
      <IconButton
        icon="copy"
        label={t('transfer.copyValue', { value })}
        onPress={() => copyText(copiedValue)}
      />
    </View>
  );
};

export const AccountCard = ({ account }) => {
  const { t } = useTranslation('treasury');
  const { kind, accountNumber, bic } = account;
  return (
    <RowGroup>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={account.institutionName}
        subtitle={t(`transfer.kinds.${kind}`)}
      />
      <CopyRow
        label={t(`transfer.numbers.${kind}`)}
        value={accountNumber}
        // Banking forms limit the length, and would cut a number pasted with its spaces.
        copiedValue={accountNumber.replace(/\s/g, '')}
      />
      {bic ? <CopyRow label={t('transfer.bic')} value={bic} /> : null}
      <CopyRow label={t('transfer.holder')} value={account.holderName} />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
