import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenPdf } from '../../hooks/useOpenPdf';
import { useReportDownload } from '../../hooks/useReportDownload';

/** useReportDownload, with what a tap does and the messages that follow. */
export const useReportActions = report => {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  const openPdf = useOpenPdf();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const download = useReportDownload(report);
  const { status, savedFileName } = download;

  const openFile = fileName =>
    openPdf({ fileName, title: report.title }).catch(() =>
      showToast(t('reports.openFailed'), { tone: 'danger' }),
    );

  const downloadAndOpen = async () => {
    const fileName = await download.downloadReport();
    // A download that ends after the reader has left must not interrupt them.
    if (fileName && navigation.isFocused()) {
      await openFile(fileName);
    }
  };

  const openReport = () => {
    if (savedFileName && (status === 'saved' || isOffline)) {
      return openFile(savedFileName);
    }
    return isOffline
      ? showToast(t('reports.offline'), { tone: 'danger' })
      : downloadAndOpen();
  };

  const removeReport = () =>
    download.removeCopy().then(
      () => showToast(t('reports.removed')),
      () => showToast(t('reports.removeFailed'), { tone: 'danger' }),
    );

  return {
    ...download,
    openReport,
    openSavedCopy: () => openFile(savedFileName),
    removeReport,
  };
};
