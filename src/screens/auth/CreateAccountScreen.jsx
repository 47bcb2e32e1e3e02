import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  FullNameField,
  NewPasswordField,
} from '../../components/credentials/CredentialFields';
import { LegalLinks } from '../../components/credentials/LegalLinks';
import { MailedCodeField } from '../../components/credentials/MailedCodeField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { AuthLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { useLeaveOnSignIn } from './useLeaveOnSignIn';

export const CreateAccountScreen = ({ navigation, route }) => {
  const { t } = useTranslation('accounts');
  const { fullName, email, newPassword, code } = useAccountRules();
  const auth = useAuth();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  // A member whom staff added proves that the address is theirs with a mailed code.
  const [isClaiming, setIsClaiming] = useState(false);
  const hasNewSession = useLeaveOnSignIn();

  const createAccount = async ({ code: _code, ...account }) => {
    try {
      await auth.createAccount(account);
    } catch (error) {
      if (error.code !== 'account_claim_required') {
        throw error;
      }
      setIsClaiming(true);
    }
  };

  const form = useServerForm({
    initialValues: {
      fullName: '',
      email: route.params?.email ?? '',
      password: '',
      code: '',
    },
    rules: isClaiming ? { code } : { fullName, email, password: newPassword },
    onSubmit: isClaiming ? auth.resetPassword : createAccount,
  });
  const typedEmail = form.values.email.trim();

  return (
    <AuthScreen
      form={form}
      title={t(isClaiming ? 'claim.title' : 'createAccount.title')}
      subtitle={
        isClaiming
          ? t('claim.subtitle', { email: typedEmail })
          : t('createAccount.subtitle')
      }
      submitLabel={t(isClaiming ? 'claim.submit' : 'createAccount.submit')}
      link={
        !isClaiming && (
          <AuthLink
            question={t('createAccount.hasAccount')}
            label={t('common:actions.signIn')}
            onPress={() =>
              navigation.navigate(
                'SignIn',
                { email: typedEmail },
                { pop: true },
              )
            }
          />
        )
      }
    >
      {isClaiming ? (
        <MailedCodeField
          onResend={auth.requestPasswordReset}
          onChangeEmail={() => setIsClaiming(false)}
        />
      ) : (
        <>
          <FullNameField nextRef={emailRef} />
          <EmailField ref={emailRef} nextRef={passwordRef} />
          <NewPasswordField ref={passwordRef} label={t('fields.password')} />
          <LegalLinks />
        </>
      )}
      <DiscardGuard enabled={form.dirty && !hasNewSession} />
    </AuthScreen>
  );
};
