import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A heading followed by a "See all" link (onSeeAll) or any control (children). */
export const SectionHeader = ({ title, onSeeAll, children, style }) => {
  const { t } = useTranslation('common');
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <Button
          variant="link"
          size="small"
          label={t('actions.seeAll')}
          accessibilityLabel={t('actions.seeAllOf', { title })}
          onPress={onSeeAll}
          style={styles.link}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // The 44 pt target overlaps the gaps around the 24 pt heading.
  link: { marginVertical: -10 },
});
