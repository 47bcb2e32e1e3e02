import { Animated, StyleSheet, View } from 'react-native';
import { colors, durationsMs } from '../theme';
import { Gradient } from './Gradient';
import { useTransitionValue } from './useTransitionValue';

const HEIGHT = 8;

/** percent runs from 0 to 100; label says what is progressing. */
export const ProgressBar = ({ percent, label, style }) => {
  const value = Math.round(Math.min(100, Math.max(0, percent)));
  const scaleX = useTransitionValue(1, durationsMs.progress, 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { width: `${value}%`, transform: [{ scaleX }] }]}
      >
        <Gradient name="progress" />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.track,
  },
  fill: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: HEIGHT / 2,
    transformOrigin: 'left',
  },
});
