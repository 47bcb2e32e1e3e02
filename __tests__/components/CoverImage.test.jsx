import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { covers } from '../../src/assets/covers';
import { CoverImage } from '../../src/components/CoverImage';
import { renderWithRuntime } from '../support/renderWithRuntime';

const getImage = () => screen.UNSAFE_getByType(Image);

test('an image that failed offline is requested again when the server is back', async () => {
  const { runtime } = await renderWithRuntime(
    <CoverImage url="https://example.org/a/large.webp" domain="water" />,
  );
  const { setReachability } = runtime.connectivityStore.getState();
  act(() => setReachability(false));
  fireEvent(getImage(), 'error');
  expect(getImage().props.source).toBe(covers.water);

  act(() => setReachability(true));

  expect(getImage().props.source).toEqual({
    uri: 'https://example.org/a/medium.webp',
  });
});
