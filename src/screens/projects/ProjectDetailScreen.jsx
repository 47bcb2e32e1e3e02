import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CoverImage } from '../../components/CoverImage';
import { Header } from '../../components/Header';
import {
  hasUsableData,
  QueryFallback,
  RefreshFailureNotice,
} from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { SkeletonBlock, SkeletonText } from '../../components/Skeleton';
import { useOpenDonate } from '../../hooks/useOpenDonate';
import { useProject } from '../../hooks/useProjects';
import { colors, radii, spacing } from '../../theme';
import { SpendingSection } from '../spending/SpendingSection';
import { RecentDonationsSection } from '../wall/RecentDonationsSection';
import { ProjectOverview } from './ProjectOverview';
import { ProjectTimeline } from './ProjectTimeline';

const ProjectSkeleton = () => (
  <>
    <SkeletonBlock height={170} radius={radii.card} />
    <SkeletonBlock width="70%" height={22} />
    <SkeletonBlock width="50%" />
    <SkeletonBlock height={110} radius={radii.card} />
    <SkeletonText />
  </>
);

export const ProjectDetailScreen = ({ route }) => {
  const { projectId } = route.params;
  const { t } = useTranslation('donations');
  const query = useProject(projectId);
  const openDonate = useOpenDonate();
  const project = query.data;

  if (!hasUsableData(query)) {
    return (
      <Screen header={<Header title={t('project.title')} />}>
        <QueryFallback query={query} skeleton={<ProjectSkeleton />} />
      </Screen>
    );
  }

  const { title, acceptsDonations } = project;
  return (
    <Screen
      padded={false}
      background="surface"
      onRefresh={query.refetch}
      header={
        <Header
          variant="overlay"
          title={title}
          actions={<ShareButton title={title} url={project.shareUrl} />}
        />
      }
      footer={
        <Button
          icon="heart"
          label={t(
            acceptsDonations ? 'project.donate' : 'project.donateToGeneralFund',
          )}
          onPress={() => openDonate(acceptsDonations ? projectId : null)}
        />
      }
    >
      <CoverImage
        url={project.coverUrl}
        domain={project.domain}
        style={styles.cover}
      />
      <View style={styles.panel}>
        <RefreshFailureNotice query={query} />
        <ProjectOverview project={project} />
        <SpendingSection
          projectId={projectId}
          cardStyle={styles.outlinedCard}
        />
        <ProjectTimeline project={project} />
        <RecentDonationsSection
          title={t('project.recentDonors')}
          entries={project.recentDonations}
          projectId={projectId}
          cardStyle={styles.outlinedCard}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.44 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  outlinedCard: { borderWidth: 1, borderColor: colors.divider },
});
