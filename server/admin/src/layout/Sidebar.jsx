import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import { useGetIdentity, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { Brand } from '../components/Brand.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { LanguageButton } from './LanguageButton.jsx';
import { Menu } from './Menu.jsx';
import { SignOutButton } from './SignOutButton.jsx';

const AccountRow = () => {
  const translate = useTranslate();
  const { identity } = useGetIdentity();
  if (!identity) {
    return null;
  }
  const name = identity.fullName ?? identity.email;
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
      <SignOutButton />
    </Stack>
  );
};

export const Sidebar = () => (
  <Stack
    component="nav"
    sx={{
      flex: '1 0 auto',
      p: 1.5,
      pb: 0,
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
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        pb: 1.5,
        bgcolor: 'inherit',
        borderTop: '1px solid rgb(255 255 255 / 15%)',
      }}
    >
      <LanguageButton />
      <AccountRow />
    </Box>
  </Stack>
);
