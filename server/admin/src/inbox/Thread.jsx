import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import { useEffect } from 'react';
import { useTranslate } from 'react-admin';
import { ArrowLeft } from 'react-feather';
import { Link } from 'react-router-dom';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { QueryView } from '../components/StateView.jsx';
import { StatusTag } from '../components/Tag.jsx';
import { useApiMutation, useApiQuery } from '../hooks/useApi.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { MessageList } from './MessageList.jsx';
import { ReplyForm } from './ReplyForm.jsx';

const ThreadHeader = ({ conversation: { id, user, unanswered } }) => {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const update = useApiMutation(`conversations/${id}`, { method: 'PATCH' });
  const membershipDetails = [
    user.memberNumber,
    user.membershipEndDate &&
      translate('inbox.validUntil', {
        date: formatDate(user.membershipEndDate),
      }),
  ];
  return (
    <Box
      sx={{ px: 2, pt: 1.5, pb: 0.5, borderBottom: 1, borderColor: 'divider' }}
    >
      <Stack direction="row" sx={{ gap: 1.5, alignItems: 'center' }}>
        <IconButton
          component={Link}
          to="/conversations"
          edge="start"
          aria-label={translate('ra.action.back')}
          sx={{ display: { lg: 'none' }, mr: -1 }}
        >
          <ArrowLeft size={20} />
        </IconButton>
        <PersonAvatar name={user.fullName} photoUrl={user.photoUrl} />
        <Box sx={{ minWidth: 0, overflowWrap: 'anywhere' }}>
          <Typography variant="h2">{user.fullName}</Typography>
          <Typography variant="body2" color="textSecondary">
            {[user.email, translate(`languages.${user.language}`)]
              .filter(Boolean)
              .join(' · ')}
          </Typography>
        </Box>
      </Stack>
      <Stack
        direction="row"
        sx={{ mt: 1, columnGap: 1, alignItems: 'center', flexWrap: 'wrap' }}
      >
        <Stack
          direction="row"
          sx={{ flex: '1 1 220px', gap: 1, alignItems: 'center' }}
        >
          <StatusTag status={user.membershipStatus} />
          <Typography variant="body2" color="textSecondary">
            {membershipDetails.filter(Boolean).join(' · ')}
          </Typography>
        </Stack>
        <Button
          loading={update.isPending}
          onClick={() => update.mutate({ unanswered: !unanswered })}
          sx={{ mx: -1, px: 1 }}
        >
          {translate(
            unanswered ? 'inbox.markAnswered' : 'inbox.markUnanswered',
          )}
        </Button>
      </Stack>
    </Box>
  );
};

export const Thread = ({ conversationId }) => {
  const path = `conversations/${conversationId}`;
  const query = useApiQuery(path);
  const { mutate: markRead } = useApiMutation(`${path}/read`);
  const unreadCount = query.data?.unreadCount;
  const fetchedAt = query.dataUpdatedAt;

  // A background tab reads nothing. Returning to it refetches, which runs this again.
  useEffect(() => {
    if (unreadCount > 0 && !document.hidden) {
      markRead();
    }
  }, [unreadCount, fetchedAt, markRead]);

  return (
    <QueryView query={query}>
      {conversation => (
        <>
          <ThreadHeader conversation={conversation} />
          <MessageList path={`${path}/messages`} />
          <ReplyForm path={`${path}/messages`} />
        </>
      )}
    </QueryView>
  );
};
