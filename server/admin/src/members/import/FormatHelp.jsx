import { Box, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { AutoGrid, Section } from '../../components/Page.jsx';

const COLUMNS = ['name', 'dates', 'email', 'phone', 'number', 'plan'];

export const FormatHelp = () => {
  const translate = useTranslate();
  return (
    <Section title="memberImport.help.title" hint="memberImport.help.hint">
      <AutoGrid minWidth={280} rowGap={2}>
        {COLUMNS.map(column => (
          <Box
            key={column}
            sx={{ p: 1.5, borderRadius: 1, bgcolor: 'background.default' }}
          >
            <Typography variant="subtitle1">
              {translate(`memberImport.help.${column}.header`)}
            </Typography>
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
              {translate(`memberImport.help.${column}.text`)}
            </Typography>
          </Box>
        ))}
      </AutoGrid>
    </Section>
  );
};
