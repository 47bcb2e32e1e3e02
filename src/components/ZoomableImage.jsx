import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Animated,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

const clampValue = (value, minimum, maximum) =>
  Math.min(maximum, Math.max(minimum, value));

const useZoomGesture = onSwipe => {
  const { width, height } = useWindowDimensions();
  const zoomRef = useRef({ scale: 1, x: 0, y: 0 });
  const [scaleValue] = useState(() => new Animated.Value(1));
  const [offsetValue] = useState(() => new Animated.ValueXY());

  const updateZoom = ({
    scale = zoomRef.current.scale,
    changeX = 0,
    changeY = 0,
  }) => {
    const nextScale = clampValue(scale, 1, MAX_SCALE);
    const overflow = (nextScale - 1) / 2;
    const x = clampValue(
      zoomRef.current.x + changeX,
      -overflow * width,
      overflow * width,
    );
    const y = clampValue(
      zoomRef.current.y + changeY,
      -overflow * height,
      overflow * height,
    );
    zoomRef.current = { scale: nextScale, x, y };
    scaleValue.setValue(nextScale);
    offsetValue.setValue({ x, y });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        updateZoom({ scale: zoomRef.current.scale * scaleChange }),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() =>
        updateZoom({ scale: zoomRef.current.scale > 1 ? 1 : DOUBLE_TAP_SCALE }),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => updateZoom({ changeX, changeY }))
      .onEnd(({ translationX }) => {
        if (
          zoomRef.current.scale === 1 &&
          Math.abs(translationX) >= MIN_SWIPE_DISTANCE
        ) {
          onSwipe(-Math.sign(translationX));
        }
      }),
  );

  return {
    gesture,
    transform: [...offsetValue.getTranslateTransform(), { scale: scaleValue }],
  };
};

/** Pinch or double tap zooms. At normal scale a swipe calls onSwipe with 1 (next) or -1. */
export const ZoomableImage = ({ url, label, onSwipe }) => {
  const { t } = useTranslation('common');
  const [status, setStatus] = useState('loading');
  const { gesture, transform } = useZoomGesture(onSwipe);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('loading')}
            color={colors.textInverse}
          />
        )}
        {status === 'failed' && (
          <AppText color="textInverse" align="center">
            {t('images.failed')}
          </AppText>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, { transform }]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri: url }}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.xxl,
  },
  image: { flex: 1 },
});
