import { Button, Card, List, Stack } from '@mui/material';
import {
  InfiniteListBase,
  RecordContextProvider,
  useInfinitePaginationContext,
  useListContext,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import { Plus, Search } from 'react-feather';
import { Link } from 'react-router-dom';
import { Page } from './Page.jsx';
import { ErrorState, LoadingState, StateView } from './StateView.jsx';

const PAGE_SIZE = 25;

export const AddButton = ({ label, to, variant = 'contained' }) => {
  const translate = useTranslate();
  return (
    <Button
      component={Link}
      to={to}
      variant={variant}
      startIcon={<Plus size={18} />}
    >
      {translate(label)}
    </Button>
  );
};

/** The rows of the enclosing `InfiniteListBase`. `Row` receives `record`, and `empty` holds StateView's props. */
export const RecordRows = ({ Row, empty }) => {
  const translate = useTranslate();
  const { data, error, filterValues, refetch } = useListContext();
  const { hasNextPage, fetchNextPage, isFetchingNextPage } =
    useInfinitePaginationContext();
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }
  if (data.length === 0) {
    return Object.keys(filterValues).length > 0 ? (
      <StateView
        icon={Search}
        title="common.noResults"
        message="common.noResultsHint"
      />
    ) : (
      <StateView {...empty} />
    );
  }
  return (
    <>
      <List disablePadding>
        {data.map(record => (
          <RecordContextProvider key={record.id} value={record}>
            <Row record={record} />
          </RecordContextProvider>
        ))}
      </List>
      {hasNextPage && (
        <Button
          fullWidth
          loading={isFetchingNextPage}
          onClick={() => fetchNextPage()}
          sx={{ borderTop: 1, borderColor: 'divider', borderRadius: 0 }}
        >
          {translate('common.loadMore')}
        </Button>
      )}
    </>
  );
};

/** A resource's list. `filters`, `actions` and `children` (shown above the rows) can use the list context. */
export const ListPage = ({
  title,
  subtitle,
  actions,
  createLabel,
  filters,
  Row,
  empty,
  children,
  ...listProps
}) => {
  const resource = useResourceContext(listProps);
  const allActions = (actions || createLabel) && (
    <>
      {actions}
      {createLabel && (
        <AddButton label={createLabel} to={`/${resource}/create`} />
      )}
    </>
  );
  return (
    <InfiniteListBase perPage={PAGE_SIZE} storeKey={false} {...listProps}>
      <Page title={title} subtitle={subtitle} actions={allActions}>
        {filters && (
          <Stack
            direction="row"
            sx={{ gap: 1.5, alignItems: 'center', flexWrap: 'wrap' }}
          >
            {filters}
          </Stack>
        )}
        {children}
        <Card>
          <RecordRows Row={Row} empty={empty} />
        </Card>
      </Page>
    </InfiniteListBase>
  );
};
