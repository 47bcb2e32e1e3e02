import {
  Alert,
  Box,
  Button,
  Card,
  CssBaseline,
  Stack,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  Form,
  PasswordInput,
  required,
  TextInput,
  useLogin,
  useTranslate,
} from 'react-admin';
import { requestApi } from '../api/requestApi.js';
import { Brand } from '../components/Brand.jsx';
import { gradientStyle } from '../components/gradientStyle.js';
import { LanguageButton } from '../layout/LanguageButton.jsx';
import { TotpEnrolment } from './TotpEnrolment.jsx';

const CredentialInputs = () => (
  <>
    <TextInput
      source="email"
      label="signIn.email"
      type="email"
      autoComplete="username"
      validate={required()}
    />
    <PasswordInput
      source="password"
      label="signIn.password"
      autoComplete="current-password"
      validate={required()}
    />
  </>
);

const CodeInput = () => (
  <TextInput
    source="totpCode"
    label="signIn.code"
    autoComplete="one-time-code"
    slotProps={{ htmlInput: { inputMode: 'numeric' } }}
    validate={required()}
  />
);

/** `login(credentials)` starts the session. `notice` is a translation key. */
export const SignInView = ({ login, notice }) => {
  const translate = useTranslate();
  const [step, setStep] = useState({ name: 'credentials' });

  async function submitCredentials(body) {
    try {
      await login(body);
    } catch (error) {
      if (error.code === 'totp_required') {
        setStep({ name: 'code' });
      } else if (error.code === 'totp_enrolment_required') {
        const enrolment = await requestApi('auth/totp-enrolment', {
          method: 'POST',
          body,
        });
        setStep({ name: 'enrolment', enrolment });
      } else {
        throw error;
      }
    }
  }
  const signIn = useMutation({ mutationFn: submitCredentials });

  return (
    <Stack
      component="main"
      spacing={3}
      sx={{
        ...gradientStyle,
        minHeight: '100dvh',
        flexShrink: 0,
        p: 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <CssBaseline />
      <Brand />
      <Card
        sx={{
          width: '100%',
          maxWidth: 420,
          p: { xs: 2.5, sm: 4 },
          borderRadius: 2,
        }}
      >
        <Typography variant="h1">
          {translate(`signIn.${step.name}Title`)}
        </Typography>
        <Typography color="textSecondary" sx={{ mt: 1, mb: 2 }}>
          {translate(`signIn.${step.name}Hint`)}
        </Typography>
        {notice && (
          <Alert severity="info" sx={{ mb: 2 }}>
            {translate(notice)}
          </Alert>
        )}
        {step.enrolment && <TotpEnrolment {...step.enrolment} />}
        <Form
          resource="signIn"
          onSubmit={values => signIn.mutate(values)}
          noValidate
        >
          {step.name === 'credentials' ? <CredentialInputs /> : <CodeInput />}
          {signIn.error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {translate(signIn.error.message)}
            </Alert>
          )}
          <Button
            type="submit"
            variant="contained"
            fullWidth
            loading={signIn.isPending}
            sx={{ minHeight: 52 }}
          >
            {translate('signIn.submit')}
          </Button>
        </Form>
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ mt: 2, textAlign: 'center' }}
        >
          {translate('signIn.help')}
        </Typography>
      </Card>
      <Box>
        <LanguageButton />
      </Box>
    </Stack>
  );
};

export const SignInPage = () => <SignInView login={useLogin()} />;
