import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { ProgressBar } from '../../components/ProgressBar';
import { DomainTag, StatusBadge } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { ProjectLocation } from './ProjectLocation';
import { useProgressTexts } from './useProgressTexts';

export const ProjectCard = ({ project, coverHeight = 150, style }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { raised, goal, percent, label } = useProgressTexts(project);
  const isLargeText = useIsLargeText();
  const { id, title, domain, status, currency, locationText } = project;
  // "F CFA" is too long to repeat on one line.
  const shortGoal =
    currency === 'XOF' ? formatAmount(project.goalMinor, currency) : goal;

  return (
    <Card
      padded={false}
      label={[title, t(`common:statuses.${status}`), label].join(', ')}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
      style={style}
    >
      <CoverImage
        url={project.coverUrl}
        domain={domain}
        style={{ height: coverHeight }}
      >
        <View style={styles.tags}>
          <DomainTag domain={domain} />
          {status !== 'ongoing' && <StatusBadge status={status} />}
        </View>
      </CoverImage>
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="heading">{title}</AppText>
          {locationText ? <ProjectLocation text={locationText} /> : null}
        </View>
        <ProgressBar percent={project.percentRaised} label={label} />
        <View style={!isLargeText && styles.figures}>
          <AppText variant="bodyStrong" style={!isLargeText && styles.raised}>
            {raised}{' '}
            <AppText variant="small" color="textMuted">
              {t('projects.ofGoal', { goal: shortGoal })}
            </AppText>
          </AppText>
          <AppText variant="bodyStrong" color="primary">
            {percent}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  body: {
    flexGrow: 1,
    gap: 10,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  heading: { flexGrow: 1, gap: 2 },
  figures: { flexDirection: 'row', gap: spacing.sm },
  raised: { flex: 1 },
});
