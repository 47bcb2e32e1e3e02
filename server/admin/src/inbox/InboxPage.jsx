import { Box, Card, Typography } from '@mui/material';
import { InfiniteListBase, useTranslate } from 'react-admin';
import { Inbox, MessageCircle } from 'react-feather';
import { useParams } from 'react-router-dom';
import { RecordRows } from '../components/ListPage.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { Page } from '../components/Page.jsx';
import { PersonAvatar } from '../components/PersonAvatar.jsx';
import { StateView } from '../components/StateView.jsx';
import { Tag } from '../components/Tag.jsx';
import { useFormatters } from '../hooks/useFormatters.js';
import { Thread } from './Thread.jsx';

const Row = ({
  record: { id, user, lastMessage, lastMessageAt, unanswered, unreadCount },
}) => {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const { id: selectedId } = useParams();
  const text = lastMessage.body || translate('inbox.image');
  return (
    <ListRow
      to={`/conversations/${id}`}
      selected={id === selectedId}
      leading={<PersonAvatar name={user.fullName} photoUrl={user.photoUrl} />}
      title={user.fullName}
    >
      <Typography
        variant={unreadCount > 0 ? 'subtitle2' : 'body2'}
        noWrap
        sx={{ my: 0.25 }}
      >
        {lastMessage.senderRole === 'staff'
          ? translate('inbox.teamPreview', { text })
          : text}
      </Typography>
      <Box
        sx={{
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'center',
          columnGap: 1,
        }}
      >
        <Typography variant="caption" color="textSecondary">
          {formatDateTime(lastMessageAt)}
        </Typography>
        {unanswered && (
          <Tag label={translate('inbox.unanswered')} tone="warning" />
        )}
      </Box>
    </ListRow>
  );
};

/** The list beside the open thread. A narrow screen shows one of the two. */
export const InboxPage = () => {
  const { id } = useParams();
  const displayIf = isShown => ({ xs: isShown ? 'flex' : 'none', lg: 'flex' });
  return (
    <Page title="inbox.title">
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          height: {
            xs: id && 'calc(100dvh - 140px)',
            lg: 'calc(100dvh - 116px)',
          },
          minHeight: id && 420,
          gridTemplateRows: 'minmax(0, 1fr)',
          gridTemplateColumns: {
            xs: 'minmax(0, 1fr)',
            lg: '360px minmax(0, 1fr)',
          },
        }}
      >
        <Card
          sx={{
            display: displayIf(!id),
            flexDirection: 'column',
            overflowY: 'auto',
          }}
        >
          <InfiniteListBase
            resource="conversations"
            perPage={25}
            disableSyncWithLocation
          >
            <RecordRows
              Row={Row}
              empty={{
                icon: Inbox,
                title: 'inbox.emptyTitle',
                message: 'inbox.emptyMessage',
              }}
            />
          </InfiniteListBase>
        </Card>
        <Card
          sx={{
            display: displayIf(id),
            flexDirection: 'column',
            justifyContent: 'center',
          }}
        >
          {id ? (
            <Thread key={id} conversationId={id} />
          ) : (
            <StateView
              icon={MessageCircle}
              title="inbox.selectTitle"
              message="inbox.selectMessage"
            />
          )}
        </Card>
      </Box>
    </Page>
  );
};
