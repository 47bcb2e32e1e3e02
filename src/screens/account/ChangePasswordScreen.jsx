import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import {
  NewPasswordField,
  PasswordField,
} from '../../components/credentials/CredentialFields';
import { ForgotPasswordLink } from '../../components/credentials/ForgotPasswordLink';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { FormScreen } from './FormScreen';

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { password, newPassword } = useAccountRules();
  const { changePassword } = useAuth();
  const showToast = useToast();
  const newPasswordRef = useRef(null);

  const form = useServerForm({
    initialValues: { currentPassword: '', newPassword: '' },
    rules: { currentPassword: password, newPassword },
    onSubmit: async values => {
      await changePassword(values);
      showToast(t('changePassword.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('changePassword.title')}
      submit={{ label: t('changePassword.submit') }}
    >
      <Card>
        <PasswordField
          name="currentPassword"
          label={t('fields.currentPassword')}
          nextRef={newPasswordRef}
        />
        <ForgotPasswordLink email={user.email} />
        <NewPasswordField ref={newPasswordRef} name="newPassword" />
      </Card>
      <Notice icon="shield" message={t('changePassword.otherDevices')} />
      <DiscardGuard enabled={form.dirty && !form.isSubmitting} />
    </FormScreen>
  );
};
