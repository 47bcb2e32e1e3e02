import { useNavigation } from '@react-navigation/native';
import { useAdapters } from './useAdapters';

/** Returns `openPdf({ fileName, title })`. A phone without a viewer gets the app's own. */
export const useOpenPdf = () => {
  const navigation = useNavigation();
  const { documentViewer } = useAdapters();
  return async ({ fileName, title }) => {
    if (!(await documentViewer.openPdf(fileName))) {
      navigation.navigate('PdfViewer', { fileName, title });
    }
  };
};
