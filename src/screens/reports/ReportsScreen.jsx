import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useReportList } from '../../hooks/useReports';
import { spacing } from '../../theme';
import { ReportRow } from './ReportRow';

const TILE_SIZE = 48;

const renderReport = ({ item }) => (
  <Card padded={false}>
    <ReportRow report={item} tileSize={TILE_SIZE} style={styles.row} />
  </Card>
);

export const ReportsScreen = () => {
  const { t } = useTranslation('reading');
  const query = useReportList();
  return (
    <Screen header={<Header title={t('reports.title')} />} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderReport}
        getSectionTitle={({ isUnlisted }) =>
          isUnlisted && t('reports.savedOnPhone')
        }
        skeleton={<SkeletonRows count={4} tileSize={TILE_SIZE} />}
        empty={{
          icon: 'file-text',
          title: t('reports.empty.title'),
          message: t('reports.empty.message'),
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
