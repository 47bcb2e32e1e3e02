import { Box, Button, Stack, Typography } from '@mui/material';
import { useInfiniteGetList, useTranslate } from 'react-admin';
import { QueryView } from '../components/StateView.jsx';
import { useFormatters } from '../hooks/useFormatters.js';

const PAGE_SIZE = 30;

const MessageBubble = ({
  message: { senderRole, body, attachmentUrl, sentAt, readAt },
}) => {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const isReply = senderRole === 'staff';
  const bubbleStyle = isReply
    ? {
        color: 'common.white',
        bgcolor: 'primary.main',
        borderBottomRightRadius: 4,
      }
    : { bgcolor: 'background.paper', borderBottomLeftRadius: 4 };
  return (
    <Stack sx={{ alignItems: isReply ? 'flex-end' : 'flex-start', gap: 0.5 }}>
      <Stack
        spacing={1}
        sx={{
          maxWidth: '85%',
          px: 1.75,
          py: 1.25,
          borderRadius: '16px',
          ...bubbleStyle,
        }}
      >
        {attachmentUrl && (
          <a href={attachmentUrl} target="_blank" rel="noreferrer">
            <Box
              component="img"
              src={attachmentUrl}
              alt={translate('inbox.image')}
              sx={{
                display: 'block',
                maxWidth: '100%',
                maxHeight: 240,
                borderRadius: 1,
              }}
            />
          </a>
        )}
        {body && (
          <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
            {body}
          </Typography>
        )}
      </Stack>
      <Typography variant="caption" color="textSecondary">
        {formatDateTime(sentAt)}
        {isReply && ` · ${translate(readAt ? 'inbox.read' : 'inbox.sent')}`}
      </Typography>
    </Stack>
  );
};

/** The reversed column keeps the newest message in view without scripted scrolling. */
export const MessageList = ({ path }) => {
  const translate = useTranslate();
  const query = useInfiniteGetList(path, {
    pagination: { page: 1, perPage: PAGE_SIZE },
  });
  return (
    <Stack
      role="log"
      aria-label={translate('inbox.title')}
      tabIndex={0}
      direction="column-reverse"
      sx={{
        flex: 1,
        minHeight: 0,
        gap: 1.5,
        p: 2,
        overflowY: 'auto',
        bgcolor: 'background.default',
      }}
    >
      <QueryView query={query}>
        {({ pages }) =>
          pages
            .flatMap(page => page.data)
            .map(message => (
              <MessageBubble key={message.id} message={message} />
            ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {translate('inbox.earlier')}
        </Button>
      )}
    </Stack>
  );
};
