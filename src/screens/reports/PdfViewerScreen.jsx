import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { StateView } from '../../components/StateView';
import { useAdapters } from '../../hooks/useAdapters';
import { colors } from '../../theme';

/** Shows a downloaded PDF on a phone that has no viewer of its own. */
export const PdfViewerScreen = ({ route }) => {
  const { fileName, title } = route.params;
  const { t } = useTranslation('reading');
  const { documentViewer, files } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const shareButton = <ShareButton title={title} fileName={fileName} />;

  return (
    <Screen
      header={<Header back="close" title={title} actions={shareButton} />}
      scroll={hasFailed}
    >
      {hasFailed ? (
        <StateView
          icon="alert-circle"
          title={t('reports.viewerFailed.title')}
          message={t('reports.viewerFailed.message')}
          action={{
            label: t('common:actions.retry'),
            icon: 'rotate-cw',
            onPress: () => setHasFailed(false),
          }}
        />
      ) : (
        <documentViewer.PdfView
          uri={files.getFileUri(fileName)}
          onError={() => setHasFailed(true)}
          style={styles.document}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: colors.background },
});
