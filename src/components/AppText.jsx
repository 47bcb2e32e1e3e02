import { Text } from 'react-native';
import { colors, maxFontScales, typography } from '../theme';

/** variant is a key of typography; color is a key of colors or a colour value. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={maxFontScales[variant]}
    style={[
      typography[variant],
      { color: colors[color] ?? color, textAlign: align },
      style,
    ]}
    {...textProps}
  />
);
