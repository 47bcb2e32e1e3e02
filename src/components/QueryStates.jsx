import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Skeleton, SkeletonRows } from './Skeleton';

/** False while nothing is loaded, and once the server says that the cached record is gone. */
export const hasUsableData = query =>
  query.data !== undefined && query.error?.status !== 404;

/** What a query without usable data shows: its error with a retry, or a skeleton. */
export const QueryFallback = ({ query, skeleton = <SkeletonRows /> }) =>
  query.isError ? (
    <ErrorState
      error={query.error}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
    />
  ) : (
    <Skeleton>{skeleton}</Skeleton>
  );

/** Flags cached data whose refresh the server refused. The Offline banner covers an unreachable server. */
export const RefreshFailureNotice = ({ query, style }) => {
  const { t } = useTranslation('common');
  if (
    !query.isRefetchError ||
    query.error.isUnreachable ||
    !hasUsableData(query)
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('states.refreshFailed')}
      action={{ label: t('actions.retry'), onPress: () => query.refetch() }}
      style={style}
    />
  );
};
