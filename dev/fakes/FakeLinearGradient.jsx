import { View } from 'react-native';

/** Fills the view with the first of `colors`. */
export const FakeLinearGradient = ({ colors, style, ...viewProps }) => (
  <View {...viewProps} style={[{ backgroundColor: colors[0] }, style]} />
);
