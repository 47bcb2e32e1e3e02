import { StyleSheet } from 'react-native';
import { useAdapters } from '../hooks/useAdapters';
import { gradients } from '../theme';

const START = { x: 0, y: 0 };
const ENDS = {
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
  diagonal: { x: 1, y: 1 },
};

/** Fills its parent with the named entry of gradients. */
export const Gradient = ({ name, direction = 'horizontal', style }) => {
  const { LinearGradient } = useAdapters();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START}
      end={ENDS[direction]}
      style={[StyleSheet.absoluteFill, styles.fill, style]}
    />
  );
};

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
