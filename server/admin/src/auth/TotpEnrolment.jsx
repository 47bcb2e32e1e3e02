import { Button, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Smartphone } from 'react-feather';

export const TotpEnrolment = ({ secret, uri, qrCodeUrl }) => {
  const translate = useTranslate();
  return (
    <Stack
      spacing={1}
      sx={{ mb: 2, alignItems: 'center', textAlign: 'center' }}
    >
      <img
        src={qrCodeUrl}
        alt={translate('signIn.qrCode')}
        width={196}
        height={196}
      />
      <Button href={uri} startIcon={<Smartphone size={18} />}>
        {translate('signIn.openAuthenticator')}
      </Button>
      <Typography variant="body2" color="textSecondary">
        {translate('signIn.setupKey')}
      </Typography>
      <Typography
        component="code"
        variant="subtitle2"
        sx={{ userSelect: 'all' }}
      >
        {secret.match(/.{4}/g).join(' ')}
      </Typography>
    </Stack>
  );
};
