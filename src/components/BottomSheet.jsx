import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, durationsMs, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useReducedMotion } from './useReducedMotion';
import { useTransitionValue } from './useTransitionValue';

const SheetPanel = ({
  title,
  titleVariant = 'title',
  subtitle,
  onClose,
  scroll = true,
  footer,
  children,
}) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // With large text, a pinned footer would leave no room for the content.
  const isFooterPinned = !useIsLargeText() || !scroll;
  const translateY = useTransitionValue(0, durationsMs.sheet, height);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        !scroll && styles.fill,
        {
          marginTop: insets.top + spacing.xxl,
          paddingBottom: Math.max(insets.bottom, spacing.lg),
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant={titleVariant} color="navy">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && isFooterPinned ? (
        <View style={styles.content}>{footer}</View>
      ) : null}
    </Animated.View>
  );
};

/**
 * A modal sheet with title, subtitle, scrolling children and a pinned footer.
 * scroll={false} makes it full height, for a list that scrolls itself.
 * The close button, the backdrop and Android's back button call onClose.
 */
export const BottomSheet = ({ visible, ...panelProps }) => {
  const isReducedMotion = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={panelProps.title}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={panelProps.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
