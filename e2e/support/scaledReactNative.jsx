import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
} from 'react-native-web';

// react-native-web has no font scaling. This module adds the phone's rules to it.
export * from 'react-native-web';

const FONT_SCALE = import.meta.env.FONT_SCALE;

const withFontScaling = Component =>
  function ScaledText({
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    style,
    ...props
  }) {
    const scale = allowFontScaling
      ? Math.min(FONT_SCALE, maxFontSizeMultiplier)
      : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return (
      <Component
        {...props}
        style={[
          // Unlike Yoga, CSS lets a long word widen a text beyond its parent.
          styles.text,
          style,
          fontSize && { fontSize: fontSize * scale },
          lineHeight && { lineHeight: lineHeight * scale },
        ]}
      />
    );
  };

export const Text = withFontScaling(WebText);

export const TextInput = Object.assign(withFontScaling(WebTextInput), {
  State: WebTextInput.State,
});

export const useWindowDimensions = () => ({
  ...useWebWindowDimensions(),
  fontScale: FONT_SCALE,
});

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
