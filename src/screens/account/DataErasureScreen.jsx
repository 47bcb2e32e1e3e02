import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/credentials/CredentialFields';
import { ExistingCodeLink } from '../../components/credentials/ExistingCodeLink';
import { LegalLinks } from '../../components/credentials/LegalLinks';
import { MailedCodeField } from '../../components/credentials/MailedCodeField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { useSession } from '../../hooks/useSession';
import { ErasureStatement } from './ErasureStatement';
import { FormScreen } from './FormScreen';

const ErasureForm = ({ onErased }) => {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { email, code } = useAccountRules();
  const { requestErasure, confirmErasure } = useAuth();
  const [isCodeSent, setIsCodeSent] = useState(false);

  const sendCode = async values => {
    await requestErasure(values.email);
    setIsCodeSent(true);
  };
  const eraseData = async values => {
    await confirmErasure(values);
    onErased();
  };

  const form = useServerForm({
    initialValues: { email: user?.email ?? '', code: '' },
    rules: isCodeSent ? { code } : { email },
    onSubmit: isCodeSent ? eraseData : sendCode,
  });

  return (
    <FormScreen
      form={form}
      title={t('erasure.title')}
      submit={
        isCodeSent
          ? { label: t('erasure.submit'), variant: 'danger' }
          : { label: t('code.send') }
      }
    >
      <Card>
        <AppText role="heading" variant="title">
          {t(isCodeSent ? 'code.title' : 'erasure.heading')}
        </AppText>
        <AppText color="textMuted">
          {isCodeSent
            ? t('erasure.codeSent', { email: form.values.email.trim() })
            : t('erasure.introduction')}
        </AppText>
        {isCodeSent ? (
          // Only the button erases: the return key closes the keyboard.
          <MailedCodeField
            onSubmitEditing={undefined}
            onResend={requestErasure}
            onChangeEmail={() => setIsCodeSent(false)}
          />
        ) : (
          <>
            <EmailField />
            <ExistingCodeLink onContinue={() => setIsCodeSent(true)} />
          </>
        )}
      </Card>
      {isCodeSent && (
        <Notice tone="warning" message={t('statement.irreversible')} />
      )}
      <ErasureStatement />
      <LegalLinks />
      <DiscardGuard enabled={isCodeSent} />
    </FormScreen>
  );
};

export const DataErasureScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const [isErased, setIsErased] = useState(false);

  return isErased ? (
    <Screen header={<Header title={t('erasure.title')} />}>
      <StateView
        icon="check"
        tone="success"
        title={t('erasure.doneTitle')}
        message={t('erasure.doneMessage')}
        action={{
          label: t('common:actions.done'),
          size: 'regular',
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  ) : (
    <ErasureForm onErased={() => setIsErased(true)} />
  );
};
