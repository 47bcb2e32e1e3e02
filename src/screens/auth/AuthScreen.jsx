import { FormikProvider } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { sizes, spacing } from '../../theme';

/** The layout of the sign-in forms. The submit button is pinned while the keyboard is open. */
export const AuthScreen = ({
  form,
  title,
  subtitle,
  submitLabel,
  back = 'close',
  link,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const isOffline = useIsOffline();
  const submitButton = <SubmitButton label={submitLabel} />;

  return (
    <FormikProvider value={form}>
      <Screen
        background="surface"
        padded={false}
        header={<Header variant="overlay" back={back} title={title} />}
        footer={isKeyboardVisible && submitButton}
      >
        <Gradient name="welcome" direction="vertical" style={styles.wash} />
        <View
          style={[styles.content, { paddingTop: insets.top + sizes.header }]}
        >
          <View
            style={[
              styles.introduction,
              (isOffline || !isShortScreen) && styles.belowBanner,
            ]}
          >
            {!isShortScreen && <Logo size={72} />}
            <AppText
              role="heading"
              variant="display"
              color="navy"
              align="center"
            >
              {title}
            </AppText>
            <AppText color="textMuted" align="center">
              {subtitle}
            </AppText>
          </View>
          {children}
          {!isKeyboardVisible && submitButton}
          {link}
        </View>
      </Screen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  wash: { bottom: 'auto', height: 380 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  // The Offline banner floats below the header.
  belowBanner: { marginTop: spacing.xxxl + spacing.sm },
});
