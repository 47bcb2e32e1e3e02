import { useWindowDimensions } from 'react-native';

// Reached at 125% text on a 320 pt screen, and at 150% on a 390 pt screen.
const MAX_SCALED_WIDTH = 260;

/** True where the phone's text size leaves no room for decoration or a second column beside text. */
export const useIsLargeText = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_SCALED_WIDTH;
};
