import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** The leading tile, text column and trailing slot that list, option and toggle rows share. */
export const RowContent = ({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  trailing,
  children,
}) => (
  <>
    {icon ? <IconTile icon={icon} tone={tone} /> : leading}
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
    </View>
    {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
  </>
);

const styles = StyleSheet.create({
  textColumn: { flex: 1, gap: 1 },
  // Large text wraps here instead of squeezing out the title.
  trailing: { maxWidth: '50%' },
});
