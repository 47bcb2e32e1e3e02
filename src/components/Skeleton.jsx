import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { colors, durationsMs, radii, sizes, spacing } from '../theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { useReducedMotion } from './useReducedMotion';

const renderCopies = (count, renderCopy) =>
  Array.from({ length: count }, (_, index) => renderCopy(index));

/** Pulses its placeholder children with one animation and labels them "Loading". */
export const Skeleton = ({ children, style }) => {
  const { t } = useTranslation('common');
  const isReducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: durationsMs.pulse,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isReducedMotion]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.stack, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
};

export const SkeletonBlock = ({
  width = '100%',
  height = 14,
  radius = 7,
  style,
}) => (
  <View
    style={[styles.block, { width, height, borderRadius: radius }, style]}
  />
);

export const SkeletonRows = ({ count = 6, tileSize = sizes.tile }) => (
  <RowGroup>
    {renderCopies(count, index => (
      <View key={index} style={styles.row}>
        <SkeletonBlock
          width={tileSize}
          height={tileSize}
          radius={radii.input}
        />
        <View style={styles.rowLines}>
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </View>
    ))}
  </RowGroup>
);

export const SkeletonCards = ({ count = 2 }) =>
  renderCopies(count, index => (
    <Card key={index} padded={false}>
      <SkeletonBlock height={150} radius={0} />
      <View style={styles.cardLines}>
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="55%" />
      </View>
    </Card>
  ));

export const SkeletonText = ({ lineCount = 5 }) => (
  <View style={styles.stack}>
    {renderCopies(lineCount, index => (
      <SkeletonBlock
        key={index}
        width={index === lineCount - 1 ? '60%' : '100%'}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  stack: { gap: spacing.cardGap },
  block: { backgroundColor: colors.track },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowLines: { flex: 1, gap: spacing.sm },
  cardLines: { gap: spacing.md, padding: spacing.lg },
});
