import { Dialog } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import { useAuthProvider, useTranslate } from 'react-admin';
import { setSessionExpired, useIsSessionExpired } from './sessionExpiry.js';
import { SignInView } from './SignInPage.jsx';

/** Covers the page with the sign-in form, so that an unsaved form survives the end of a session. */
export const SessionExpiredDialog = () => {
  const translate = useTranslate();
  const authProvider = useAuthProvider();
  const queryClient = useQueryClient();

  async function resumeSession(credentials) {
    const previous = await authProvider.getIdentity();
    await authProvider.login(credentials);
    const current = await authProvider.getIdentity();
    if (current.id !== previous.id || current.role !== previous.role) {
      window.location.reload();
      return;
    }
    setSessionExpired(false);
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  return (
    <Dialog
      open={useIsSessionExpired()}
      fullScreen
      slotProps={{
        paper: {
          'aria-label': translate('signIn.credentialsTitle'),
          sx: { m: 0, borderRadius: 0 },
        },
      }}
    >
      <SignInView login={resumeSession} notice="errors.unauthenticated" />
    </Dialog>
  );
};
