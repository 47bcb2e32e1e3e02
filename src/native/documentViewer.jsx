import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { getFilePath } from './filePaths';

const NO_VIEWER_ERROR_CODES = { android: 'ENOAPP', ios: 'EINVAL' };

const openSystemViewer = filePath =>
  Platform.OS === 'android'
    ? ReactNativeBlobUtil.android.actionViewIntent(filePath, 'application/pdf')
    : ReactNativeBlobUtil.ios.presentPreview(filePath);

// trustAllCerts defaults to true.
const PdfView = ({ uri, onError, style }) => (
  <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={style} />
);

export const documentViewer = {
  async openPdf(fileName) {
    try {
      await openSystemViewer(getFilePath(fileName));
      return true;
    } catch (error) {
      if (error.code === NO_VIEWER_ERROR_CODES[Platform.OS]) {
        return false;
      }
      throw error;
    }
  },
  PdfView,
};
