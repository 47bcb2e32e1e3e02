import { Box, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import logoUrl from '../../../public/logo.svg';

export const Brand = () => {
  const translate = useTranslate();
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Box
        component="img"
        src={logoUrl}
        alt=""
        sx={{
          width: 40,
          height: 40,
          p: 0.5,
          borderRadius: 1,
          bgcolor: 'background.paper',
        }}
      />
      <div>
        <Typography sx={{ fontSize: 19, lineHeight: 1.15, fontWeight: 800 }}>
          Yiriwa
        </Typography>
        <Typography variant="body2" sx={{ opacity: 0.85 }}>
          {translate('layout.backOffice')}
        </Typography>
      </div>
    </Stack>
  );
};
