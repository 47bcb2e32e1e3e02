import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones } from '../theme';
import { getInitials } from '../utils/getInitials';
import { getImageVariantUrl } from '../utils/getImageVariantUrl';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A photo over the initials of name, or icon for an anonymous person. ringed suits a gradient. */
export const Avatar = ({
  name,
  photoUrl,
  size = sizes.tile,
  tone = name ? 'primary' : 'neutral',
  icon = 'heart',
  ringed = false,
  style,
}) => {
  const [failedUrl, setFailedUrl] = useState(null);
  const { color, tint } = tones[tone];
  const initials = getInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        ringed && styles.ring,
        { width: size, height: size, backgroundColor: tint },
        style,
      ]}
    >
      {initials ? (
        <AppText
          variant="heading"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.45} color={color} />
      )}
      {photoUrl && photoUrl !== failedUrl ? (
        <Image
          source={{ uri: getImageVariantUrl(photoUrl, 'small') }}
          onError={() => setFailedUrl(photoUrl)}
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: { boxShadow: `0 0 0 3px ${colors.ringOnGradient}` },
});
