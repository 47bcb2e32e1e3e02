import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A white card. With onPress it is a button and needs label. */
export const Card = ({
  padded = true,
  onPress,
  label,
  style,
  ...viewProps
}) => {
  const cardStyle = [styles.card, padded && styles.padded, style];
  return onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
