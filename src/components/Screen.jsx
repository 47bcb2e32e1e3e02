import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { useBottomClearance } from './useBottomClearance';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { ContentClearanceContext, useScrollProps } from './useScrollProps';

const ScrollBody = ({
  onRefresh,
  padded = true,
  contentStyle,
  scrollRef,
  children,
}) => {
  const scrollProps = useScrollProps({
    onRefresh,
    padded,
    contentStyle: [padded && styles.stack, contentStyle],
  });
  return (
    <ScrollView ref={scrollRef} {...scrollProps}>
      {children}
    </ScrollView>
  );
};

/**
 * The root of every screen: header, banner, body and a pinned footer.
 * The body scrolls, with gutters and card gaps; padded={false} removes those,
 * and scroll={false} leaves scrolling to a list inside it.
 */
export const Screen = ({
  header,
  banner,
  footer,
  scroll = true,
  background = 'background',
  statusBarStyle = 'dark-content',
  children,
  ...scrollBodyProps
}) => {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const clearance = useIsKeyboardVisible() ? 0 : bottomClearance;

  return (
    // An edge-to-edge Android window is not resized by the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {header}
      {banner}
      <ContentClearanceContext value={footer ? 0 : clearance}>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollBody {...scrollBodyProps}>{children}</ScrollBody>
          ) : (
            children
          )}
        </View>
      </ContentClearanceContext>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(clearance + spacing.sm, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.cardGap },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
