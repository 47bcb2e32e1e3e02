import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { ContentClearanceContext, IsScrolledContext } from './screenContexts';
import { ScreenScrollView } from './ScreenScrollView';
import { useBottomClearance } from './useBottomClearance';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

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
  ...scrollViewProps
}) => {
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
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
      {isFocused && (
        <StatusBar barStyle={isScrolled ? 'dark-content' : statusBarStyle} />
      )}
      <IsScrolledContext value={isScrolled}>{header}</IsScrolledContext>
      {banner}
      <ContentClearanceContext value={footer ? 0 : clearance}>
        <View style={styles.fill}>
          {scroll ? (
            <ScreenScrollView
              onScrolledChange={setIsScrolled}
              {...scrollViewProps}
            >
              {children}
            </ScreenScrollView>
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
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
