import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { covers } from '../assets/covers';
import { useIsOffline } from '../hooks/useIsOffline';
import { tones } from '../theme';
import { getImageVariantUrl } from '../utils/getImageVariantUrl';

/**
 * Shows url in the size small, medium or large, or the domain's cover when url is
 * missing or fails. style sets the dimensions; children are drawn over the image.
 */
export const CoverImage = ({
  url,
  domain = 'humanitarian',
  size = 'medium',
  style,
  children,
}) => {
  const [failedUrl, setFailedUrl] = useState(null);
  const isRemote = Boolean(url) && url !== failedUrl;
  const isOffline = useIsOffline();

  // A failed image is requested again once the server is back.
  useEffect(() => {
    if (!isOffline) {
      setFailedUrl(null);
    }
  }, [isOffline]);

  return (
    <View
      style={[styles.frame, { backgroundColor: tones[domain].tint }, style]}
    >
      <Image
        aria-hidden
        source={
          isRemote ? { uri: getImageVariantUrl(url, size) } : covers[domain]
        }
        resizeMode="cover"
        onError={() => setFailedUrl(url)}
        style={styles.image}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
});
