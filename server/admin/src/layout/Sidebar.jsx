import {
  Box,
  IconButton,
  ListItemButton,
  Stack,
  Typography,
} from '@mui/material';
import {
  useGetIdentity,
  useLogout,
  useNotify,
  useTranslate,
} from 'react-admin';
import { LogOut } from 'react-feather';
import { Link } from 'react-router-dom';
import { Brand } from '../components/Brand.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { LanguageButton } from './LanguageButton.jsx';
import { Menu } from './Menu.jsx';

const AccountRow = () => {
  const translate = useTranslate();
  const notify = useNotify();
  const logout = useLogout();
  const { identity } = useGetIdentity();
  if (!identity) {
    return null;
  }
  const name = identity.fullName ?? identity.email;
  const signOut = () =>
    logout({}, undefined, false).catch(error =>
      notify(error.message, { type: 'error' }),
    );
  return (
    <Stack direction="row" sx={{ alignItems: 'center' }}>
      <ListItemButton
        component={Link}
        to="/account"
        sx={{ gap: 1.25, px: 1, py: 0.5, borderRadius: 1 }}
      >
        <PersonAvatar name={name} size={36} />
        <Box sx={{ minWidth: 0 }}>
          <Typography variant="subtitle2" noWrap>
            {name}
          </Typography>
          <Typography variant="body2" sx={{ opacity: 0.8 }}>
            {translate(`roles.${identity.role}`)}
          </Typography>
        </Box>
      </ListItemButton>
      <IconButton
        color="inherit"
        aria-label={translate('layout.signOut')}
        title={translate('layout.signOut')}
        onClick={signOut}
      >
        <LogOut size={18} />
      </IconButton>
    </Stack>
  );
};

export const Sidebar = () => (
  <Stack
    component="nav"
    sx={{
      flex: '1 0 auto',
      p: 1.5,
      color: 'common.white',
      bgcolor: 'secondary.main',
    }}
  >
    <Box sx={{ px: 1, pt: 1, pb: 2 }}>
      <Brand />
    </Box>
    <Box sx={{ flex: 1, pb: 1 }}>
      <Menu />
    </Box>
    <Box sx={{ borderTop: '1px solid rgb(255 255 255 / 15%)' }}>
      <LanguageButton />
      <AccountRow />
    </Box>
  </Stack>
);
