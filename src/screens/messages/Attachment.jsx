import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ImageViewer } from '../../components/ImageViewer';
import { Touchable } from '../../components/Touchable';
import { useAttachmentUri } from '../../hooks/useMessages';
import { colors, radii, spacing } from '../../theme';

export const Attachment = ({ messageId, url }) => {
  const { t } = useTranslation('common');
  const {
    data: uri,
    isError,
    isFetching,
    refetch,
  } = useAttachmentUri(messageId, url);
  const [isOpen, setIsOpen] = useState(false);

  if (uri) {
    return (
      <>
        <Touchable
          label={t('images.open')}
          onPress={() => setIsOpen(true)}
          style={styles.frame}
        >
          <Image
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
        {isOpen && (
          <ImageViewer urls={[uri]} onClose={() => setIsOpen(false)} />
        )}
      </>
    );
  }
  return (
    <View style={[styles.frame, styles.placeholder]}>
      {isError && !isFetching ? (
        <>
          <AppText variant="small" color="textMuted" align="center">
            {t('images.failed')}
          </AppText>
          <Button
            variant="link"
            icon="rotate-cw"
            label={t('actions.retry')}
            onPress={() => refetch()}
          />
        </>
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: 150,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.neutralTint,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
});
