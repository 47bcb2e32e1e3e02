import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { covers } from '../../src/assets/covers';
import { RichText } from '../../src/components/RichText';
import { ToastProvider } from '../../src/components/Toast';
import { renderWithRuntime } from '../support/renderWithRuntime';

const IMAGE_HTML =
  '<img src="https://yiriwa.example/media/1/large.webp" alt="A well">';
const LINK_FAILURE = 'This link could not be opened.';

const renderHtml = async html => {
  const { adapters } = await renderWithRuntime(
    <ToastProvider>
      <RichText html={html} />
    </ToastProvider>,
  );
  return jest.spyOn(adapters.links, 'openUrl');
};

test('a link opens in the system browser', async () => {
  const openUrl = await renderHtml(
    '<p><a href="https://yiriwa.example/report">Report</a></p>',
  );

  fireEvent.press(screen.getByText('Report'));

  expect(openUrl).toHaveBeenCalledWith('https://yiriwa.example/report');
});

test('a link that the phone cannot open shows a message', async () => {
  const openUrl = await renderHtml(
    '<p><a href="mailto:team@yiriwa.example">Write</a></p>',
  );
  openUrl.mockRejectedValue(new Error('No activity handles mailto'));

  fireEvent.press(screen.getByText('Write'));

  expect(await screen.findByText(LINK_FAILURE)).toBeOnTheScreen();
});

test('a link with an unsupported scheme is not opened', async () => {
  const openUrl = await renderHtml(
    '<p><a href="ftp://yiriwa.example/report">Report</a></p>',
  );

  fireEvent.press(screen.getByText('Report'));

  expect(screen.getByText(LINK_FAILURE)).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

test('an image loads in the medium size and opens full screen in the large size', async () => {
  await renderHtml(IMAGE_HTML);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(
    /medium\.webp$/,
  );

  fireEvent.press(
    screen.getByRole('button', { name: 'View full screen: A well' }),
  );

  expect(screen.getByRole('img').props.source.uri).toMatch(/large\.webp$/);
});

test('an image that fails shows a bundled cover', async () => {
  await renderHtml(IMAGE_HTML);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(covers.humanitarian);
});
