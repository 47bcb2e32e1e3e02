import { Card, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Mail, Send } from 'react-feather';
import { ActionButton } from '../components/ActionButton.jsx';
import { IconTile } from '../components/IconTile.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { useFormatters } from '../hooks/useFormatters.js';

/** Offers to invite the members who have an address and no invitation yet, if there are any. */
export const InvitationBanner = () => {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { data } = useApiQuery('members/invitations');
  if (!data?.count) {
    return null;
  }
  const messageArgs = {
    smart_count: data.count,
    count: formatNumber(data.count),
  };
  return (
    <Card
      sx={{
        display: 'flex',
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 1.5,
        p: 2,
      }}
    >
      <IconTile icon={Mail} />
      <Typography sx={{ flex: '1 1 180px' }}>
        {translate('members.invitations.pending', messageArgs)}
      </Typography>
      <ActionButton
        label="members.invitations.sendAll"
        icon={Send}
        message="members.invitations.confirmAll"
        messageArgs={messageArgs}
        confirmLabel="members.invitations.confirm"
        path="members/invitations"
        successMessage="members.invitations.sentAll"
      />
    </Card>
  );
};
