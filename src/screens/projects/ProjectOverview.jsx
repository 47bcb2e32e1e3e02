import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { RichText } from '../../components/RichText';
import { DomainTag, StatusBadge } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { ProjectLocation } from './ProjectLocation';
import { ProjectProgress } from './ProjectProgress';

const START_KEYS = {
  planned: 'project.starts',
  ongoing: 'project.since',
  completed: 'project.started',
};

export const ProjectOverview = ({ project }) => {
  const { t } = useTranslation('donations');
  const { formatMonth } = useFormatters();
  const { status, summary, body, locationText } = project;
  const startText = t(START_KEYS[status], {
    month: formatMonth(project.startDate),
  });

  return (
    <>
      <View style={styles.tags}>
        <DomainTag domain={project.domain} />
        <StatusBadge status={status} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {project.title}
        </AppText>
        <ProjectLocation
          text={[locationText, startText].filter(Boolean).join(' · ')}
        />
      </View>
      <ProjectProgress project={project} />
      {status === 'completed' && (
        <Notice tone="success" message={t('project.completed')} />
      )}
      {summary ? <AppText variant="bodyStrong">{summary}</AppText> : null}
      {body ? <RichText html={body} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  heading: { gap: spacing.xs },
});
