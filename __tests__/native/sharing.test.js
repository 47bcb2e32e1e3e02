import { TurboModuleRegistry } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

// Only the native module is replaced, so the library's own cancellation handling runs.
const open = jest.fn();
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValue({ open, getConstants: () => ({}) });
const { sharing } = require('../../src/native/sharing');

const LINK = {
  title: 'A well for Podor',
  url: 'https://example.org/projects/1',
};

beforeEach(() => open.mockReset().mockResolvedValue({ success: true }));

test('shareLink shares the title and the URL', async () => {
  await sharing.shareLink(LINK);
  expect(open.mock.calls[0][0]).toMatchObject({
    message: LINK.title,
    urls: [LINK.url],
  });
});

test('sharePdf shares the file URI with its type', async () => {
  await sharing.sharePdf({ title: 'Receipt', fileName: 'receipts/first.pdf' });
  expect(open.mock.calls[0][0]).toMatchObject({
    urls: ['file:///documents/downloads/receipts/first.pdf'],
    type: 'application/pdf',
  });
});

test('cancellation resolves', async () => {
  open.mockResolvedValue({ success: false });
  await expect(sharing.shareLink(LINK)).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  open.mockRejectedValue(new Error('not_available'));
  await expect(sharing.shareLink(LINK)).rejects.toThrow('not_available');
});
