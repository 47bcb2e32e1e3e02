import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  PasswordField,
} from '../../components/credentials/CredentialFields';
import { ForgotPasswordLink } from '../../components/credentials/ForgotPasswordLink';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { AuthLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { useLeaveOnSignIn } from './useLeaveOnSignIn';

export const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation('accounts');
  const { email, password } = useAccountRules();
  const passwordRef = useRef(null);
  const form = useServerForm({
    initialValues: { email: route.params?.email ?? '', password: '' },
    rules: { email, password },
    onSubmit: useAuth().signIn,
  });
  useLeaveOnSignIn();

  return (
    <AuthScreen
      form={form}
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      submitLabel={t('common:actions.signIn')}
      link={
        <AuthLink
          question={t('signIn.newHere')}
          label={t('common:actions.createAccount')}
          onPress={() =>
            navigation.navigate(
              'CreateAccount',
              { email: form.values.email },
              { pop: true },
            )
          }
        />
      }
    >
      <EmailField nextRef={passwordRef} />
      <PasswordField ref={passwordRef} />
      <ForgotPasswordLink email={form.values.email} />
    </AuthScreen>
  );
};
