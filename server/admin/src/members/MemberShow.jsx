import { Box, Button, Stack, Typography } from '@mui/material';
import { useGetOne, useTranslate } from 'react-admin';
import { Edit2, Printer } from 'react-feather';
import { Link, useParams } from 'react-router-dom';
import { gradientStyle } from '../components/gradientStyle.js';
import { Columns, Page } from '../components/Page.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { QueryView } from '../components/StateView.jsx';
import { StatusTag } from '../components/Tag.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { MemberAside } from './MemberAside.jsx';
import { MemberHistory } from './MemberHistory.jsx';

const MembershipSummary = ({ member }) => {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  return (
    <Stack
      direction="row"
      sx={{
        ...gradientStyle,
        p: 2.5,
        gap: 2,
        alignItems: 'center',
        flexWrap: 'wrap',
        borderRadius: '20px',
        overflow: 'hidden',
      }}
    >
      <PersonAvatar
        name={member.fullName}
        photoUrl={member.photoUrl}
        size={64}
      />
      <Box sx={{ flex: '1 1 200px' }}>
        <Typography variant="h3">
          {member.memberNumber ?? translate('members.noNumber')}
        </Typography>
        {member.endDate && (
          <Typography>
            {translate('members.until', {
              date: formatLongDate(member.endDate),
            })}
          </Typography>
        )}
      </Box>
      <StatusTag status={member.status} />
    </Stack>
  );
};

const MemberActions = ({ member }) => {
  const translate = useTranslate();
  return (
    <>
      {member.endDate && (
        <Button
          variant="outlined"
          component={Link}
          to={`/members/${member.id}/card`}
          startIcon={<Printer size={18} />}
        >
          {translate('members.card.open')}
        </Button>
      )}
      <Button
        variant="contained"
        component={Link}
        to={`/members/${member.id}`}
        startIcon={<Edit2 size={18} />}
      >
        {translate('members.edit')}
      </Button>
    </>
  );
};

export const MemberShow = () => {
  const { id } = useParams();
  // The edit form shares this cache entry. A row cached by the list has no history.
  const { data, error, refetch } = useGetOne('members', { id });
  const query = { data: data?.periods && data, error, refetch };
  return (
    <Page
      title="members.title"
      titleText={query.data?.fullName}
      backTo="/members"
      actions={query.data && <MemberActions member={query.data} />}
    >
      <QueryView query={query}>
        {member => (
          <Columns aside={<MemberAside member={member} />}>
            <MembershipSummary member={member} />
            <MemberHistory member={member} />
          </Columns>
        )}
      </QueryView>
    </Page>
  );
};
