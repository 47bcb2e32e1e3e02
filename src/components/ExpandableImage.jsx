import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../theme';
import { CoverImage } from './CoverImage';
import { ImageViewer } from './ImageViewer';
import { Touchable } from './Touchable';

/** A CoverImage that opens full screen, among galleryUrls when given. style sets its dimensions. */
export const ExpandableImage = ({
  url,
  galleryUrls = [url],
  description,
  domain,
  size,
  style,
}) => {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        label={
          description
            ? t('images.openNamed', { description })
            : t('images.open')
        }
        onPress={() => setIsOpen(true)}
        style={[styles.frame, style]}
      >
        <CoverImage
          url={url}
          domain={domain}
          size={size}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && (
        <ImageViewer
          urls={galleryUrls}
          initialIndex={galleryUrls.indexOf(url)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.input },
});
