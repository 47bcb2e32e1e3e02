import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/**
 * The leading tile, text column and trailing slot that list, option and toggle rows share.
 * `value` trails the text too. Large text omits the tile and moves `value` below the text.
 */
export const RowContent = ({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  value,
  trailing,
  children,
}) => {
  const isLargeText = useIsLargeText();
  const tile = icon ? <IconTile icon={icon} tone={tone} /> : leading;

  return (
    <>
      {!isLargeText && tile}
      <View style={styles.textColumn}>
        <AppText
          variant={titleVariant}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isLargeText && value ? (
          <View style={styles.valueBelow}>{value}</View>
        ) : null}
      </View>
      {!isLargeText && value ? (
        <View style={styles.trailing}>{value}</View>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
};

const styles = StyleSheet.create({
  textColumn: { flex: 1, gap: 1 },
  valueBelow: { alignItems: 'flex-start', marginTop: 2 },
  // A long value wraps here instead of squeezing out the title.
  trailing: { maxWidth: '50%' },
});
