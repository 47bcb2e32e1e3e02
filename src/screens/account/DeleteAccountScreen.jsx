import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Card } from '../../components/Card';
import { ChainedField } from '../../components/ChainedField';
import { PasswordField } from '../../components/credentials/CredentialFields';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useAccountRules } from '../../hooks/useAccountRules';
import { useAuth } from '../../hooks/useAuth';
import { useServerForm } from '../../hooks/useServerForm';
import { ErasureStatement } from './ErasureStatement';
import { FormScreen } from './FormScreen';

export const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const { password } = useAccountRules();
  const { deleteAccount } = useAuth();
  const showToast = useToast();
  const confirmationRef = useRef(null);
  const word = t('deleteAccount.confirmationWord');

  const form = useServerForm({
    initialValues: { password: '', confirmation: '' },
    rules: {
      password,
      confirmation: z
        .string()
        .refine(
          text => text.trim().toUpperCase() === word,
          'confirmation_mismatch',
        ),
    },
    onSubmit: async values => {
      await deleteAccount(values.password);
      showToast(t('deleteAccount.done'));
      navigation.popTo('Tabs', { screen: 'Account' });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('deleteAccount.title')}
      submit={{ label: t('deleteAccount.submit'), variant: 'danger' }}
    >
      <Notice tone="warning" message={t('statement.irreversible')} />
      <ErasureStatement />
      <Notice
        message={t('deleteAccount.guestDonations')}
        action={{
          label: t('deleteAccount.eraseByCode'),
          onPress: () => navigation.replace('DataErasure'),
        }}
      />
      <Card>
        <PasswordField nextRef={confirmationRef} />
        <ChainedField
          ref={confirmationRef}
          name="confirmation"
          label={t('deleteAccount.confirmationLabel', { word })}
          errorValues={{ word }}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
};
