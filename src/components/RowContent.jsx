import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** The leading tile and text column that list, option and toggle rows share. */
export const RowContent = ({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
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
  </>
);

const styles = StyleSheet.create({
  textColumn: { flex: 1, gap: 1 },
});
