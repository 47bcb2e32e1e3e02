import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True where decoration would push a screen's main content out of view. */
export const useIsShortScreen = () =>
  useWindowDimensions().height < MIN_TALL_HEIGHT;
