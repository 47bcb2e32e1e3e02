import { Alert, AlertTitle, Button } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { useFormatters } from '../../hooks/useFormatters.js';
import { InvitationBanner } from '../InvitationBanner.jsx';
import { ReportRows } from './ReportRows.jsx';

export const ImportResult = ({ report }) => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const translateCount = (key, count) =>
    translate(key, { smart_count: count, count: formatNumber(count) });
  const { create, attach, unconfirmed, problem } = report.counts;
  return (
    <>
      <Alert severity="success">
        <AlertTitle>
          {translateCount('memberImport.done', create + attach)}
        </AlertTitle>
        {unconfirmed + problem > 0 &&
          translateCount('memberImport.leftOut', unconfirmed + problem)}
      </Alert>
      <InvitationBanner />
      <ReportRows report={report} action="problem" />
      <div>
        <Button variant="contained" component={Link} to="/members">
          {translate('memberImport.openList')}
        </Button>
      </div>
    </>
  );
};
