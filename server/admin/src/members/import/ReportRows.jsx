import { Button, List, Typography } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Page.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';

const PAGE_SIZE = 50;

const ReportRow = ({ row: { line, member, problems, account }, control }) => {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const details = [
    member.memberNumber,
    member.legacyMemberNumber,
    member.email,
    member.phone,
    member.city,
  ];
  return (
    <ListRow
      leading={control}
      title={member.fullName ?? '—'}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          {member.endDate && (
            <Typography variant="body2">
              {formatLongDate(member.startDate)} –{' '}
              {formatLongDate(member.endDate)}
            </Typography>
          )}
          <Tag
            label={translate('memberImport.line', { line })}
            tone={problems.length > 0 ? 'danger' : 'neutral'}
          />
        </>
      }
    >
      {problems.map((problem, index) => (
        <Typography key={index} variant="body2" color="error" sx={{ mt: 0.25 }}>
          {translate(`memberImport.problems.${problem.code}`, problem)}
        </Typography>
      ))}
      {control && (
        <Typography variant="body2" color="warning" sx={{ mt: 0.25 }}>
          {translate(
            account.endDate
              ? 'memberImport.accountWithMembership'
              : 'memberImport.account',
            {
              name: account.fullName,
              date: account.endDate && formatLongDate(account.endDate),
            },
          )}
        </Typography>
      )}
    </ListRow>
  );
};

/** The rows of `report` that have `action`, if any. `renderControl(row)` adds a checkbox to each. */
export const ReportRows = ({ report, action, actions, renderControl }) => {
  const translate = useTranslate();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const rows = report.rows.filter(row => row.action === action);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section
      title={`memberImport.actions.${action}.title`}
      hint={`memberImport.actions.${action}.hint`}
      actions={actions}
    >
      <List disablePadding sx={{ mx: -2, mb: -1 }}>
        {rows.slice(0, shownCount).map(row => (
          <ReportRow key={row.line} row={row} control={renderControl?.(row)} />
        ))}
      </List>
      {rows.length > shownCount && (
        <Button fullWidth onClick={() => setShownCount(shownCount * 2)}>
          {translate('common.loadMore')}
        </Button>
      )}
    </Section>
  );
};
