import { useTranslation } from 'react-i18next';

import { useConfig } from '../../hooks/useConfig';
import { ChainedField } from '../ChainedField';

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
