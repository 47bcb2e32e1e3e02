import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  IconButton,
} from '@mui/material';
import { useState } from 'react';
import { useLogout, useNotify, useTranslate } from 'react-admin';
import { LogOut } from 'react-feather';
import { clearReplyDrafts } from '../inbox/ReplyForm.jsx';

// Signing out discards open forms and drafts, and the next sign-in needs a code.
export const SignOutButton = () => {
  const translate = useTranslate();
  const notify = useNotify();
  const logout = useLogout();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = () =>
    logout({}, undefined, false).then(clearReplyDrafts, error =>
      notify(error.message, { type: 'error' }),
    );
  return (
    <>
      <IconButton
        color="inherit"
        aria-label={translate('layout.signOut')}
        title={translate('layout.signOut')}
        onClick={() => setIsConfirming(true)}
      >
        <LogOut size={18} />
      </IconButton>
      <Dialog
        open={isConfirming}
        onClose={() => setIsConfirming(false)}
        fullWidth
        maxWidth="xs"
      >
        <DialogTitle>{translate('layout.signOutTitle')}</DialogTitle>
        <DialogContent sx={{ pb: 0 }}>
          <DialogContentText>
            {translate('layout.signOutWarning')}
          </DialogContentText>
        </DialogContent>
        <DialogActions>
          <Button color="inherit" onClick={() => setIsConfirming(false)}>
            {translate('ra.action.cancel')}
          </Button>
          <Button variant="contained" onClick={signOut}>
            {translate('layout.signOut')}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
};
