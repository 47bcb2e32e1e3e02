import { Image } from 'react-native';
import logo from '../assets/logo.png';

export const Logo = ({ size = 30, style }) => (
  <Image
    aria-hidden
    source={logo}
    fadeDuration={0}
    style={[{ width: size, height: size }, style]}
  />
);
