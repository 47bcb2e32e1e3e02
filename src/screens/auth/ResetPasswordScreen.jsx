import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  NewPasswordField,
} from '../../components/credentials/CredentialFields';
import { ExistingCodeLink } from '../../components/credentials/ExistingCodeLink';
import { MailedCodeField } from '../../components/credentials/MailedCodeField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useToast } from '../../components/Toast';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { AuthScreen } from './AuthScreen';
import { useLeaveOnSignIn } from './useLeaveOnSignIn';

export const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation('accounts');
  const { email, code, newPassword } = useAccountRules();
  const auth = useAuth();
  const showToast = useToast();
  const passwordRef = useRef(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const hasNewSession = useLeaveOnSignIn();

  const sendCode = async values => {
    await auth.requestPasswordReset(values.email);
    setIsCodeSent(true);
  };
  const resetPassword = async values => {
    await auth.resetPassword(values);
    showToast(t('changePassword.done'));
  };

  const form = useServerForm({
    initialValues: { email: route.params?.email ?? '', code: '', password: '' },
    rules: isCodeSent ? { code, password: newPassword } : { email },
    onSubmit: isCodeSent ? resetPassword : sendCode,
  });

  return (
    <AuthScreen
      form={form}
      back="arrow"
      title={t(isCodeSent ? 'code.title' : 'reset.title')}
      subtitle={
        isCodeSent
          ? t('reset.codeSent', { email: form.values.email.trim() })
          : t('reset.subtitle')
      }
      submitLabel={t(isCodeSent ? 'changePassword.submit' : 'code.send')}
      link={
        !isCodeSent && (
          <ExistingCodeLink onContinue={() => setIsCodeSent(true)} />
        )
      }
    >
      {isCodeSent ? (
        <>
          <MailedCodeField
            nextRef={passwordRef}
            onResend={auth.requestPasswordReset}
            onChangeEmail={() => setIsCodeSent(false)}
          />
          <NewPasswordField ref={passwordRef} />
        </>
      ) : (
        <EmailField />
      )}
      <DiscardGuard enabled={isCodeSent && !hasNewSession} />
    </AuthScreen>
  );
};
