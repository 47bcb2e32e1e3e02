import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

const PdfView = ({ uri, style }) => (
  <View style={style}>
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FRAME_STYLE}
    />
  </View>
);

/** A blocked pop-up counts as a phone without a PDF app. */
export const createBrowserDocumentViewer = ({ files, hasPdfViewer }) => ({
  openPdf: async fileName =>
    hasPdfViewer && window.open(files.getFileUri(fileName)) !== null,
  PdfView,
});
