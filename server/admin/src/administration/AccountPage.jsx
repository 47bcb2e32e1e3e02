import { PasswordInput, required, useRedirect } from 'react-admin';
import { PageForm } from '../components/FormPage.jsx';
import { AutoGrid, Page, Section } from '../components/Page.jsx';
import { useApiMutation } from '../hooks/useApi.js';

export const AccountPage = () => {
  const redirect = useRedirect();
  const changePassword = useApiMutation('auth/password', {
    successMessage: 'account.passwordChanged',
    onSuccess: () => redirect('/'),
  });
  return (
    <Page title="account.title">
      <PageForm
        resource="account"
        onSubmit={changePassword.submit}
        warnWhenUnsavedChanges={false}
      >
        <Section
          title="account.changePassword"
          hint="account.changePasswordHint"
        >
          <AutoGrid minWidth={300}>
            <PasswordInput
              source="currentPassword"
              label="account.currentPassword"
              autoComplete="current-password"
              validate={required()}
            />
            <PasswordInput
              source="newPassword"
              label="account.newPassword"
              autoComplete="new-password"
              helperText="fieldErrors.password_too_short"
              validate={required()}
            />
          </AutoGrid>
        </Section>
      </PageForm>
    </Page>
  );
};
