import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useProjectList } from '../../hooks/useProjects';
import { ProjectCard } from './ProjectCard';
import { ProjectFilters } from './ProjectFilters';

const renderProject = ({ item }) => <ProjectCard project={item} />;

export const ProjectsScreen = () => {
  const { t } = useTranslation('donations');
  const [filters, setFilters] = useState({});
  const query = useProjectList(filters);

  const empty =
    filters.domain || filters.status
      ? {
          icon: 'filter',
          title: t('projects.noMatchTitle'),
          message: t('projects.noMatchMessage'),
          action: {
            label: t('projects.clearFilters'),
            onPress: () => setFilters({}),
          },
        }
      : {
          icon: 'compass',
          title: t('common:states.nothingPublished'),
          message: t('projects.emptyMessage'),
        };

  return (
    <Screen
      scroll={false}
      header={<Header variant="tab" title={t('common:tabs.projects')} />}
    >
      <PagedList
        query={query}
        header={<ProjectFilters filters={filters} onChange={setFilters} />}
        skeleton={<SkeletonCards />}
        renderItem={renderProject}
        initialNumToRender={3}
        empty={empty}
      />
    </Screen>
  );
};
