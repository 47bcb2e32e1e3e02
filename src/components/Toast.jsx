import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useTransitionValue } from './useTransitionValue';

const TOAST_TIMEOUT_MS = 4000;
const ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  neutral: 'info',
};

const ToastContext = createContext(null);

// It sits below the header, where neither the keyboard nor a pinned action covers it.
const Toast = ({ message, tone }) => {
  const insets = useSafeAreaInsets();
  const opacity = useTransitionValue(1, durationsMs.sheet, 0);
  useAnnouncement(message);

  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        tone === 'danger' && styles.danger,
        { opacity, top: insets.top + sizes.header + spacing.md },
      ]}
    >
      <Icon name={ICONS[tone]} size={18} color="textInverse" />
      <AppText variant="bodyStrong" color="textInverse" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
};

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, { tone = 'success' } = {}) => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
};

/** Returns showToast(message, { tone }), where tone is success, danger or neutral. */
export const useToast = () => useContext(ToastContext);

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  danger: { backgroundColor: colors.danger },
  message: { flex: 1 },
});
