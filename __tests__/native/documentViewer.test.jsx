import { render, screen } from '@testing-library/react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { documentViewer } from '../../src/native/documentViewer';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: jest.fn() },
  ios: { presentPreview: jest.fn() },
}));

const FILE_PATH = '/documents/downloads/reports/annual.pdf';

afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'android',
    ReactNativeBlobUtil.android.actionViewIntent,
    ['application/pdf'],
    'ENOAPP',
  ],
  ['ios', ReactNativeBlobUtil.ios.presentPreview, [], 'EINVAL'],
])(
  'openPdf on %s',
  (platformName, openViewer, extraArguments, noViewerCode) => {
    beforeEach(() => setPlatform(platformName));

    test('passes the absolute path to the system viewer', async () => {
      expect(await documentViewer.openPdf('reports/annual.pdf')).toBe(true);
      expect(openViewer).toHaveBeenCalledWith(FILE_PATH, ...extraArguments);
    });

    test('resolves with false when there is no viewer', async () => {
      openViewer.mockRejectedValueOnce({ code: noViewerCode });
      expect(await documentViewer.openPdf('reports/annual.pdf')).toBe(false);
    });

    test('rejects on any other error', async () => {
      openViewer.mockRejectedValueOnce(new Error('Provider failed'));
      await expect(
        documentViewer.openPdf('reports/annual.pdf'),
      ).rejects.toThrow('Provider failed');
    });
  },
);

test('PdfView loads the URI without trusting every certificate', () => {
  const onError = jest.fn();
  render(<documentViewer.PdfView uri="file:///annual.pdf" onError={onError} />);
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///annual.pdf' },
    trustAllCerts: false,
    onError,
  });
});
