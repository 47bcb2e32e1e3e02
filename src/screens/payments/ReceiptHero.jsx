import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { GradientBlock } from '../../components/GradientBlock';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useReducedMotion } from '../../components/useReducedMotion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { colors, radii, sizes, spacing } from '../../theme';

export const CARD_OVERLAP = 40;

const STATUS_ICONS = {
  succeeded: { name: 'check', color: 'success' },
  pending: { name: 'clock', color: 'warning' },
  failed: { name: 'x', color: 'danger' },
  refunded: { name: 'corner-up-left', color: 'textMuted' },
};

const StatusMark = ({ status }) => {
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    if (isReducedMotion) {
      scale.setValue(1);
      return undefined;
    }
    const spring = Animated.spring(scale, {
      toValue: 1,
      friction: 5,
      useNativeDriver: true,
    });
    spring.start();
    return () => spring.stop();
  }, [isReducedMotion, scale]);

  return (
    <Animated.View style={[styles.ring, { transform: [{ scale }] }]}>
      <View style={styles.disc}>
        <Icon size={36} {...STATUS_ICONS[status]} />
      </View>
    </Animated.View>
  );
};

const getTexts = ({ status, kind, payerName }, t) => {
  if (status !== 'succeeded') {
    return {
      title: t(`receipt.titles.${status}`),
      message: t(`receipt.messages.${status}`),
    };
  }
  return {
    title: payerName
      ? t('receipt.thanksNamed', { name: payerName.split(' ')[0] })
      : t('receipt.thanks'),
    message: t(`receipt.received.${kind}`),
  };
};

export const ReceiptHero = ({ payment }) => {
  const { t } = useTranslation('donations');
  const insets = useSafeAreaInsets();
  // The Offline banner floats below the header.
  const bannerClearance = useIsOffline() ? sizes.header + spacing.xxxl : 0;
  const { title, message } = getTexts(payment, t);
  useAnnouncement(message);

  return (
    <GradientBlock
      style={[
        styles.hero,
        { paddingTop: insets.top + spacing.lg + bannerClearance },
      ]}
    >
      <StatusMark status={payment.status} />
      <AppText
        role="heading"
        variant="title"
        color="textInverse"
        align="center"
      >
        {title}
      </AppText>
      <AppText color="textInverse" align="center">
        {message}
      </AppText>
    </GradientBlock>
  );
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: CARD_OVERLAP + spacing.xl,
    borderRadius: 0,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.ringOnGradient,
  },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
