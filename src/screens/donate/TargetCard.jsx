import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { ProjectPickerSheet } from './ProjectPickerSheet';
import { TargetThumbnail } from './TargetThumbnail';

/** Shows a useDonationTarget result and opens the project picker. */
export const TargetCard = ({ target }) => {
  const { project, query, isClosed, isResolved } = target;
  const { t } = useTranslation('donations');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const name = isResolved
    ? (project?.title ?? t('common:generalFund'))
    : t('wall.unlistedProject');

  const selectProject = nextProject => {
    target.selectProject(nextProject);
    setIsPickerVisible(false);
  };

  return (
    <>
      {isClosed && (
        <Notice tone="warning" message={t('errors.project_closed')} />
      )}
      {!isResolved && query.isError && (
        <Notice
          tone="warning"
          message={t('donate.projectFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => query.refetch(),
          }}
        />
      )}
      <Card
        label={t('donate.changeTarget', { name })}
        onPress={() => setIsPickerVisible(true)}
        style={isLargeText ? styles.column : styles.row}
      >
        {!isLargeText && <TargetThumbnail project={project} />}
        <View style={!isLargeText && styles.text}>
          <AppText variant="small" color="textMuted">
            {t('donate.supporting')}
          </AppText>
          <AppText variant="bodyStrong">
            {isResolved || query.isError ? name : t('donate.projectLoading')}
          </AppText>
        </View>
        <AppText variant="label" color="primary">
          {t('donate.change')}
        </AppText>
      </Card>
      <ProjectPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedProjectId={project?.id}
        onSelect={selectProject}
      />
    </>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
});
