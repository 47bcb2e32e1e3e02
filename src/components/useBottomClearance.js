import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';

/** Height covered at a screen's bottom: the raised tab button or the home bar. */
export const useBottomClearance = () => {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTabs ? sizes.raisedTabOverhang : insets.bottom;
};
