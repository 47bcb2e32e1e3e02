import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { PagedList } from '../../components/PagedList';
import { useProjectList } from '../../hooks/useProjects';
import { TargetThumbnail } from './TargetThumbnail';

// A component of its own, so that the list loads only once the sheet opens.
const ProjectOptions = ({ selectedProjectId, onSelect }) => {
  const { t } = useTranslation('donations');
  const query = useProjectList({ acceptsDonations: true });

  return (
    <PagedList
      query={query}
      header={
        <OptionRow
          leading={<TargetThumbnail project={null} />}
          title={t('common:generalFund')}
          subtitle={t('donate.generalFundHint')}
          selected={!selectedProjectId}
          onPress={() => onSelect(null)}
        />
      }
      renderItem={({ item: project }) => (
        <OptionRow
          leading={<TargetThumbnail project={project} />}
          title={project.title}
          subtitle={project.locationText}
          selected={project.id === selectedProjectId}
          onPress={() => onSelect(project)}
        />
      )}
      empty={{
        icon: 'compass',
        title: t('donate.pickerEmptyTitle'),
        message: t('donate.pickerEmptyMessage'),
      }}
    />
  );
};

/** `onSelect` receives a project, or null for the general fund. */
export const ProjectPickerSheet = ({ visible, onClose, ...optionProps }) => {
  const { t } = useTranslation('donations');
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('donate.pickerTitle')}
      scroll={false}
    >
      <ProjectOptions {...optionProps} />
    </BottomSheet>
  );
};
