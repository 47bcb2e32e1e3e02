import { Alert, Button, Card, Checkbox, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Check } from 'react-feather';
import { ActionBar } from '../../components/FormPage.jsx';
import { AutoGrid } from '../../components/Page.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ReportRows } from './ReportRows.jsx';

// As many line numbers as fit in one multipart field.
const MAX_ATTACH_LINE_COUNT = 10_000;
const COLOR_BY_ACTION = {
  create: 'success',
  unconfirmed: 'warning',
  problem: 'error',
  unchanged: 'textPrimary',
};

const CountCards = ({ counts }) => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  return (
    <AutoGrid minWidth={130} rowGap={2}>
      {Object.entries(COLOR_BY_ACTION).map(([action, color]) => (
        <Card key={action} sx={{ p: 2 }}>
          <Typography
            variant="h3"
            color={counts[action] > 0 ? color : 'textSecondary'}
          >
            {formatNumber(counts[action])}
          </Typography>
          <Typography variant="body2" color="textSecondary">
            {translate(`memberImport.actions.${action}.title`)}
          </Typography>
        </Card>
      ))}
    </AutoGrid>
  );
};

const RowsToConfirm = ({
  report,
  memberImport: { attachLines, setAttachLines },
}) => {
  const translate = useTranslate();
  const lines = report.rows
    .filter(row => row.action === 'unconfirmed')
    .slice(0, MAX_ATTACH_LINE_COUNT)
    .map(row => row.line);
  const hasAllLines = lines.every(line => attachLines.has(line));

  function toggleLine(line) {
    const newLines = new Set(attachLines);
    if (!newLines.delete(line)) {
      newLines.add(line);
    }
    setAttachLines(newLines);
  }

  return (
    <ReportRows
      report={report}
      action="unconfirmed"
      actions={
        <Button
          onClick={() => setAttachLines(new Set(hasAllLines ? [] : lines))}
        >
          {translate(
            hasAllLines ? 'memberImport.selectNone' : 'memberImport.selectAll',
          )}
        </Button>
      }
      renderControl={({ line, member }) => (
        <Checkbox
          checked={attachLines.has(line)}
          onChange={() => toggleLine(line)}
          slotProps={{
            input: {
              'aria-label': translate('memberImport.attach', {
                name: member.fullName,
              }),
            },
          }}
          sx={{ m: -1, p: 1.25 }}
        />
      )}
    />
  );
};

export const ImportPreview = ({ report, memberImport }) => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { attachLines, isImporting, startImport } = memberImport;
  const rowCount = report.counts.create + attachLines.size;
  return (
    <>
      <CountCards counts={report.counts} />
      {report.ignoredColumns.length > 0 && (
        <Alert severity="info">
          {translate('memberImport.ignoredColumns', {
            columns: report.ignoredColumns.join(', '),
          })}
        </Alert>
      )}
      <ReportRows report={report} action="problem" />
      <RowsToConfirm report={report} memberImport={memberImport} />
      <ReportRows report={report} action="erased" />
      <ReportRows report={report} action="create" />
      <ReportRows report={report} action="unchanged" />
      <ActionBar>
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ flex: '1 1 200px', alignSelf: 'center', px: 0.5 }}
        >
          {translate(
            isImporting
              ? 'memberImport.importing'
              : 'memberImport.nothingSaved',
          )}
        </Typography>
        <Button
          variant="contained"
          disabled={rowCount === 0}
          loading={isImporting}
          onClick={startImport}
          startIcon={<Check size={18} />}
          sx={{ flexGrow: { xs: 1, sm: 0 } }}
        >
          {translate('memberImport.submit', {
            smart_count: rowCount,
            count: formatNumber(rowCount),
          })}
        </Button>
      </ActionBar>
    </>
  );
};
