import { Button, Typography } from '@mui/material';
import {
  required,
  TextInput,
  useListContext,
  useLocaleState,
  useTranslate,
} from 'react-admin';
import { Download, Upload, Users, UserX } from 'react-feather';
import { Link } from 'react-router-dom';
import { buildApiUrl } from '../api/requestApi.js';
import { ActionButton } from '../components/ActionButton.jsx';
import { ChipFilter, SearchFilter } from '../components/Filters.jsx';
import { ListPage } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { StatusTag } from '../components/Tag.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { buildChoices } from '../utils/buildChoices.js';
import { InvitationBanner } from './InvitationBanner.jsx';

const STATUS_CHOICES = buildChoices('statuses', [
  'active',
  'expiring',
  'expired',
  'none',
]);

const Row = ({ record: member }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      to={`/members/${member.id}/show`}
      leading={
        <PersonAvatar name={member.fullName} photoUrl={member.photoUrl} />
      }
      title={member.fullName}
      subtitle={[member.memberNumber, member.email ?? member.phone]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <>
          {member.endDate && (
            <Typography variant="body2" color="textSecondary">
              {translate('members.until', { date: formatDate(member.endDate) })}
            </Typography>
          )}
          <StatusTag status={member.status} />
        </>
      }
    />
  );
};

const ListActions = () => {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const { filterValues } = useListContext();
  return (
    <>
      <ActionButton
        label="members.eraseDonor.action"
        icon={UserX}
        variant="text"
        color="error"
        message="members.eraseDonor.warning"
        confirmLabel="members.erase.confirm"
        path="erasures"
        successMessage="members.erase.done"
      >
        <TextInput
          source="email"
          label="members.fields.email"
          helperText="members.eraseDonor.hint"
          type="email"
          autoComplete="off"
          validate={required()}
        />
      </ActionButton>
      <Button
        variant="outlined"
        href={buildApiUrl('members/export', { ...filterValues, language })}
        download
        startIcon={<Download size={18} />}
      >
        {translate('members.export')}
      </Button>
      <Button
        variant="outlined"
        component={Link}
        to="/members/import"
        startIcon={<Upload size={18} />}
      >
        {translate('members.import')}
      </Button>
    </>
  );
};

export const MemberList = () => (
  <ListPage
    title="members.title"
    createLabel="members.create"
    actions={<ListActions />}
    filters={
      <>
        <SearchFilter label="members.search" />
        <ChipFilter source="status" choices={STATUS_CHOICES} />
      </>
    }
    Row={Row}
    empty={{
      icon: Users,
      title: 'members.emptyTitle',
      message: 'members.emptyMessage',
    }}
  >
    <InvitationBanner />
  </ListPage>
);
