import { Box, Typography } from '@mui/material';
import { useLocaleState, useRedirect, useTranslate } from 'react-admin';
import { Send, Trash2 } from 'react-feather';
import { ActionButton } from '../components/ActionButton.jsx';
import { Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { getCountryName } from './countries.js';

const DetailsSection = ({ member }) => {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const valueByField = {
    email: member.email ?? '—',
    phone: member.phone ?? '—',
    city: member.city,
    country: member.country && getCountryName(member.country, language),
    legacyMemberNumber: member.legacyMemberNumber,
  };
  return (
    <Section title="members.details">
      <Box
        component="dl"
        sx={{ m: 0, display: 'grid', gap: 1.5, overflowWrap: 'anywhere' }}
      >
        {Object.entries(valueByField)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <div key={field}>
              <Typography component="dt" variant="body2" color="textSecondary">
                {translate(`members.fields.${field}`)}
              </Typography>
              <Typography component="dd">{value}</Typography>
            </div>
          ))}
      </Box>
    </Section>
  );
};

function getAccountState({ claimed, email, invitedAt }) {
  if (claimed) {
    return 'claimed';
  }
  if (!email) {
    return 'noEmail';
  }
  return invitedAt ? 'invited' : 'notInvited';
}

const AccountSection = ({ member }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const date = member.invitedAt && formatDate(member.invitedAt);
  return (
    <Section title="members.account.title">
      <Typography color="textSecondary">
        {translate(`members.account.${getAccountState(member)}`, { date })}
      </Typography>
      {member.email && !member.claimed && (
        <ActionButton
          label="members.invitations.send"
          icon={Send}
          message="members.invitations.confirmOne"
          messageArgs={{ email: member.email }}
          confirmLabel="members.invitations.confirm"
          path={`members/${member.id}/invitations`}
          successMessage="members.invitations.sent"
          sx={{ mt: 1.5 }}
        />
      )}
    </Section>
  );
};

export const MemberAside = ({ member }) => {
  const redirect = useRedirect();
  return (
    <>
      <DetailsSection member={member} />
      <AccountSection member={member} />
      <ActionButton
        label="members.erase.action"
        title="members.erase.title"
        message="members.erase.warning"
        messageArgs={{ name: member.fullName }}
        confirmLabel="members.erase.confirm"
        icon={Trash2}
        color="error"
        variant="text"
        path={`members/${member.id}`}
        method="DELETE"
        successMessage="members.erase.done"
        onSuccess={() => redirect('/members')}
      />
    </>
  );
};
