import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../theme';
import { useProgressTexts } from './useProgressTexts';

export const ProjectProgress = ({ project }) => {
  const { t } = useTranslation('donations');
  const { formatNumber } = useFormatters();
  const { raised, goal, percent, label } = useProgressTexts(project);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.panel}>
      <View style={!isLargeText && styles.figures}>
        <View style={styles.raised}>
          <AppText variant="display" color="navy" style={styles.amount}>
            {raised}
          </AppText>
          <AppText color="textMuted">{t('project.raised')}</AppText>
        </View>
        <AppText variant="title" color="primary">
          {percent}
        </AppText>
      </View>
      <ProgressBar percent={project.percentRaised} label={label} />
      <View style={styles.details}>
        <AppText variant="small" color="textMuted">
          {t('project.goal', { goal })}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('project.donationCount', {
            count: project.donationCount,
            formattedCount: formatNumber(project.donationCount),
          })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  raised: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  amount: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
