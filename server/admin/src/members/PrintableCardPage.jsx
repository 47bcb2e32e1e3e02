import { Box, Button, Card, GlobalStyles } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Printer } from 'react-feather';
import { useParams } from 'react-router-dom';
import { Page } from '../components/Page.jsx';
import { QueryView } from '../components/StateView.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { PrintableCard } from './PrintableCard.jsx';

const printStyles = {
  '@page': { margin: '15mm' },
  '@media print': { body: { visibility: 'hidden' } },
};

export const PrintableCardPage = () => {
  const translate = useTranslate();
  const { id } = useParams();
  // Each read is an audited export.
  const query = useApiQuery(`members/${id}/card`, {
    refetchOnWindowFocus: false,
  });
  return (
    <Page
      title="members.card.title"
      subtitle="members.card.hint"
      backTo={`/members/${id}/show`}
      actions={
        query.data && (
          <Button
            variant="contained"
            onClick={() => window.print()}
            startIcon={<Printer size={18} />}
          >
            {translate('members.card.print')}
          </Button>
        )
      }
    >
      <GlobalStyles styles={printStyles} />
      <Card sx={{ overflowX: 'auto' }}>
        <QueryView query={query}>
          {card => (
            <Box
              sx={{
                width: 'fit-content',
                mx: 'auto',
                my: 4,
                '@media screen and (min-width: 700px)': { zoom: 1.75 },
                '@media print': {
                  visibility: 'visible',
                  position: 'fixed',
                  top: 0,
                  left: 0,
                  m: 0,
                },
              }}
            >
              <PrintableCard card={card} />
            </Box>
          )}
        </QueryView>
      </Card>
    </Page>
  );
};
