import { Image, StyleSheet, View } from 'react-native';
import pattern from '../assets/pattern.png';
import { colors, radii, spacing } from '../theme';
import { Gradient } from './Gradient';

/** The navy-to-teal block of a screen. Its text uses the textInverse colour. */
export const GradientBlock = ({ style, children, ...viewProps }) => (
  <View style={[styles.block, style]} {...viewProps}>
    <Gradient name="block" direction="diagonal" />
    <Image
      aria-hidden
      source={pattern}
      fadeDuration={0}
      style={styles.pattern}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    padding: spacing.xl,
    borderRadius: radii.block,
    backgroundColor: colors.navy,
  },
  // The fade and the 13% opacity are part of the image, so no mask is composited at run time.
  pattern: { position: 'absolute', top: 0, right: 0, width: 216, height: 480 },
});
