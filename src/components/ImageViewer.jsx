import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useReducedMotion } from './useReducedMotion';
import { ZoomableImage } from './ZoomableImage';

/** A full-screen gallery of urls. Mount it to open it, and unmount it in onClose. */
export const ImageViewer = ({ urls, initialIndex = 0, onClose }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [index, setIndex] = useState(initialIndex);
  const position = t('images.position', {
    position: index + 1,
    total: urls.length,
  });

  const moveIndex = step =>
    setIndex((index + step + urls.length) % urls.length);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
        </View>
        <ZoomableImage
          key={index}
          url={urls[index]}
          label={position}
          onSwipe={moveIndex}
        />
        {urls.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-left"
              label={t('images.previous')}
              onPress={() => moveIndex(-1)}
            />
            <AppText variant="label" color="textInverse">
              {position}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t('images.next')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
