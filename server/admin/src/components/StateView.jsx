import { Button, Skeleton, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { AlertCircle } from 'react-feather';
import { IconTile } from './IconTile.jsx';

/** A centred empty or error state. `title` and `message` are translation keys. */
export const StateView = ({ icon, tone, title, message, children }) => {
  const translate = useTranslate();
  return (
    <Stack
      spacing={1.5}
      sx={{ px: 3, py: 7, alignItems: 'center', textAlign: 'center' }}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Typography variant="h2">{translate(title)}</Typography>
      {message && (
        <Typography color="textSecondary" sx={{ maxWidth: 420 }}>
          {translate(message)}
        </Typography>
      )}
      {children}
    </Stack>
  );
};

export const ErrorState = ({ error, onRetry }) => {
  const translate = useTranslate();
  return (
    <StateView
      icon={AlertCircle}
      tone="danger"
      title="common.loadFailed"
      message={error.message}
    >
      <Button variant="outlined" onClick={() => onRetry()}>
        {translate('common.retry')}
      </Button>
    </StateView>
  );
};

export const LoadingState = () => (
  <Stack spacing={2} aria-busy sx={{ p: 2 }}>
    {[1, 2, 3, 4].map(key => (
      <Skeleton key={key} variant="rounded" height={52} />
    ))}
  </Stack>
);

/** Renders `children(data)` once a TanStack query has data. */
export const QueryView = ({ query, children }) => {
  if (query.data) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
};
