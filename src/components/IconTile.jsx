import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../theme';
import { Icon } from './Icon';

export const IconTile = ({
  icon,
  tone = 'primary',
  size = sizes.tile,
  style,
}) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size, backgroundColor: tones[tone].tint },
      style,
    ]}
  >
    <Icon name={icon} size={size / 2} color={tones[tone].color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
