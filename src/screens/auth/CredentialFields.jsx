import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useConfig } from '../../hooks/useConfig';
import { spacing } from '../../theme';

/**
 * A FormField whose return key focuses `nextRef`, or submits the form when there is none.
 * After a refused submission the first invalid field takes focus, which scrolls it into view.
 */
export const ChainedField = ({ ref, nextRef, ...fieldProps }) => {
  const { submitForm, submitCount, isSubmitting, errors } = useFormikContext();
  const inputRef = useRef(null);
  const handledSubmitCountRef = useRef(submitCount);
  const hasFirstError = Object.keys(errors)[0] === fieldProps.name;

  useImperativeHandle(ref, () => inputRef.current);

  useEffect(() => {
    if (!isSubmitting && submitCount !== handledSubmitCountRef.current) {
      handledSubmitCountRef.current = submitCount;
      if (hasFirstError) {
        inputRef.current.focus();
      }
    }
  }, [isSubmitting, submitCount, hasFirstError]);

  return (
    <FormField
      ref={inputRef}
      returnKeyType={nextRef ? 'next' : 'done'}
      submitBehavior={nextRef ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextRef ? () => nextRef.current.focus() : submitForm}
      {...fieldProps}
    />
  );
};

export const FullNameField = fieldProps => {
  const { t } = useTranslation('accounts');
  return (
    <ChainedField
      name="fullName"
      label={t('fields.fullName')}
      icon="user"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export const EmailField = fieldProps => {
  const { t } = useTranslation('accounts');
  return (
    <ChainedField
      name="email"
      label={t('fields.email')}
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export const PasswordField = fieldProps => {
  const { t } = useTranslation('accounts');
  return (
    <ChainedField
      secureTextEntry
      name="password"
      label={t('fields.password')}
      icon="lock"
      autoComplete="current-password"
      {...fieldProps}
    />
  );
};

export const NewPasswordField = fieldProps => {
  const { t } = useTranslation('accounts');
  const minLength = useConfig().data?.limits.passwordMinLength;
  return (
    <PasswordField
      label={t('fields.newPassword')}
      autoComplete="new-password"
      hint={minLength && t('fields.passwordHint', { minLength })}
      errorValues={{ minLength }}
      {...fieldProps}
    />
  );
};

export const ForgotPasswordLink = ({ email }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      size="small"
      label={t('signIn.forgotPassword')}
      onPress={() => navigation.navigate('ResetPassword', { email })}
      style={styles.forgotPassword}
    />
  );
};

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
