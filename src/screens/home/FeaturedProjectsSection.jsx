import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenDonate } from '../../hooks/useOpenDonate';
import { spacing } from '../../theme';
import { ProjectCard } from '../projects/ProjectCard';

const MAX_CARD_WIDTH = 300;
const NEXT_CARD_CLEARANCE = 16;
const COVER_HEIGHT = 128;

const FeaturedProject = ({ project, width }) => {
  const { t } = useTranslation('donations');
  const openDonate = useOpenDonate();

  return (
    <Card padded={false} style={{ width }}>
      <ProjectCard
        project={project}
        coverHeight={COVER_HEIGHT}
        style={styles.card}
      />
      {project.acceptsDonations && (
        <Button
          variant="outline"
          icon="heart"
          size="small"
          label={t('home.donate')}
          accessibilityLabel={t('home.donateTo', { title: project.title })}
          onPress={() => openDonate(project.id)}
          style={styles.donateButton}
        />
      )}
    </Card>
  );
};

export const FeaturedProjectsSection = ({ projects }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const cardWidth =
    projects.length === 1
      ? contentWidth
      : Math.min(MAX_CARD_WIDTH, contentWidth - NEXT_CARD_CLEARANCE);

  if (projects.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('home.featured')}
        onSeeAll={() => navigation.navigate('Projects')}
        style={styles.header}
      />
      {/* The small window leaves off-screen covers undownloaded. */}
      <FlatList
        horizontal
        data={projects}
        renderItem={({ item }) => (
          <FeaturedProject project={item} width={cardWidth} />
        )}
        initialNumToRender={2}
        windowSize={2}
        snapToInterval={cardWidth + spacing.cardGap}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  list: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  // The vertical padding keeps the cards' shadows from being clipped.
  listContent: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  card: { flexGrow: 1, boxShadow: 'none' },
  donateButton: {
    marginHorizontal: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: spacing.lg,
  },
});
