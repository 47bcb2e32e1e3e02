import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, maxFontScales, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { OfflineBanner } from './Banner';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { IsScrolledContext } from './screenContexts';
import { useTransitionValue } from './useTransitionValue';

const TabRow = ({ title, showLogo, actions }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <>
      {showLogo && <Logo style={styles.inset} />}
      <AppText
        role="heading"
        variant="title"
        color="navy"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.bar}
        style={[styles.title, !showLogo && styles.inset]}
      >
        {title}
      </AppText>
      {actions}
      <IconButton
        icon="search"
        label={t('actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
    </>
  );
};

const StackRow = ({ title, back = 'arrow', onBack, actions, children }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isClose = back === 'close';
  // A screen opened by a deep link can be the only route in the stack.
  const leaveScreen = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');

  return (
    <>
      <View style={styles.side}>
        {back !== 'none' && (
          <IconButton
            icon={isClose ? 'x' : 'arrow-left'}
            label={t(isClose ? 'actions.close' : 'actions.back')}
            onPress={onBack ?? leaveScreen}
          />
        )}
      </View>
      <View style={styles.center}>
        {children}
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {!children && <View style={styles.side}>{actions}</View>}
    </>
  );
};

/**
 * variant: tab (title, actions, search), stack (back, centred title or children,
 * actions) or overlay (the stack buttons floating over the content; its title
 * and background appear once the content scrolls).
 * back: arrow, close or none. The Offline banner shows below every variant.
 */
export const Header = ({ variant = 'stack', title, ...rowProps }) => {
  const insets = useSafeAreaInsets();
  const isScrolled = useContext(IsScrolledContext);
  const isOverlay = variant === 'overlay';
  const isSolid = !isOverlay || isScrolled;
  const opacity = useTransitionValue(isSolid ? 1 : 0, durationsMs.toggle);
  const Row = variant === 'tab' ? TabRow : StackRow;

  return (
    <View style={[isOverlay && styles.overlay, { paddingTop: insets.top }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, { opacity }]}
      />
      <View style={styles.row}>
        <Row title={isSolid ? title : undefined} {...rowProps} />
      </View>
      <OfflineBanner />
    </View>
  );
};

const styles = StyleSheet.create({
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  // An IconButton's target extends 2 pt beyond its disc, which aligns with the gutter.
  row: {
    minHeight: sizes.header + 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter - 2,
    paddingTop: 3,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
  inset: { marginHorizontal: 2 },
  title: { flex: 1 },
  center: { flex: 1, pointerEvents: 'box-none' },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: 6 },
});
