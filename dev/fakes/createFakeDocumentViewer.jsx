import { Text, View } from 'react-native';

/** Shows `uri` as text. `fireEvent(view, 'error')` simulates a damaged file. */
const FakePdfView = ({ uri, style }) => (
  <View testID="pdf-view" style={style}>
    <Text>{uri}</Text>
  </View>
);

/** With `hasPdfViewer` false, it behaves as a phone without a PDF app. */
export const createFakeDocumentViewer = ({ hasPdfViewer = true } = {}) => {
  const documentViewer = {
    hasPdfViewer,
    openedFileNames: [],
    openPdf: async fileName => {
      if (documentViewer.hasPdfViewer) {
        documentViewer.openedFileNames.push(fileName);
      }
      return documentViewer.hasPdfViewer;
    },
    PdfView: FakePdfView,
  };
  return documentViewer;
};
