import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count over an icon. The parent control's label must include it. */
export const CountBadge = ({ count, style }) =>
  count ? (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText
        variant="caption"
        color="textInverse"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11 },
});
