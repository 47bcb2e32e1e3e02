import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../theme';
import { getDonationTargetName } from '../../utils/getDonationTargetName';
import { keepOnOneLine } from '../../utils/keepOnOneLine';

// Line breaks would let one entry fill several screens of the wall.
const joinLines = text => text.replace(/[\n\v\f\r\u2028\u2029]\s*/g, ' ');

/** `action` is a 44 pt control, shown after the amount. */
export const WallRow = ({ entry, showTarget = true, action, style }) => {
  const { t } = useTranslation('donations');
  const { formatMoney, formatRelativeTime } = useFormatters();
  const { displayName, amountMinor, currency, publicMessage, paidAt } = entry;
  const isLargeText = useIsLargeText();
  const caption = [
    showTarget && getDonationTargetName(entry, t),
    keepOnOneLine(formatRelativeTime(paidAt)),
  ].filter(Boolean);

  return (
    <View testID="wall-row" style={[styles.row, style]}>
      {!isLargeText && <Avatar name={displayName} />}
      <View accessible style={styles.content}>
        <View style={[styles.headline, action && styles.actionClearance]}>
          <AppText variant="bodyStrong" style={styles.name}>
            {joinLines(displayName ?? t('common:anonymous'))}
          </AppText>
          <AppText variant="bodyStrong" color="success">
            {formatMoney(amountMinor, currency)}
          </AppText>
        </View>
        <AppText variant="small" color="textMuted">
          {caption.join(' · ')}
        </AppText>
        {publicMessage ? (
          <View style={styles.message}>
            <AppText>{joinLines(publicMessage)}</AppText>
          </View>
        ) : null}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  message: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.background,
  },
  action: { position: 'absolute', top: 2, right: 0 },
  actionClearance: { marginRight: spacing.xxl },
});
