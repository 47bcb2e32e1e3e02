import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Divider } from './Divider';

/** One item of a PagedList. When grouped, the rows of a section join into one card. */
export const PagedListRow = ({ row, index, grouped, children }) => {
  const { sectionTitle, isSectionStart, isSectionEnd } = row;
  const hasGapAbove = index > 0 && (isSectionStart || !grouped);

  return (
    <View style={hasGapAbove && styles.gapAbove}>
      {isSectionStart && sectionTitle ? (
        <AppText
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.sectionTitle}
        >
          {sectionTitle}
        </AppText>
      ) : null}
      {grouped ? (
        <View
          style={[
            styles.groupedRow,
            isSectionStart && styles.first,
            isSectionEnd && styles.last,
          ]}
        >
          {!isSectionStart && <Divider />}
          {children}
        </View>
      ) : (
        children
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gapAbove: { paddingTop: spacing.cardGap },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  groupedRow: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
