import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';

export const ReportStatus = ({ status, percent, title }) => {
  const { t } = useTranslation('reading');
  switch (status) {
    case 'downloading':
      return (
        <ProgressBar
          percent={percent}
          label={t('reports.downloading', { title })}
          style={styles.status}
        />
      );
    case 'saved':
      return (
        <Tag
          tone="success"
          icon="check"
          label={t('reports.availableOffline')}
          style={styles.status}
        />
      );
    case 'outdated':
      return (
        <Tag
          tone="warning"
          icon="download"
          label={t('reports.newVersion')}
          style={styles.status}
        />
      );
    case 'failed':
      return (
        <AppText
          role="alert"
          variant="label"
          color="danger"
          style={styles.status}
        >
          {t('reports.failed')}
        </AppText>
      );
    default:
      return null;
  }
};

const styles = StyleSheet.create({
  status: { marginTop: 6 },
});
