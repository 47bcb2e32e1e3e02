import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { ApiError } from '../../src/api/ApiError';
import { PagedList } from '../../src/components/PagedList';
import { useCursorQuery } from '../../src/hooks/useCursorQuery';
import { renderWithRuntime } from '../support/renderWithRuntime';
import { buildPage } from '../support/startStubServer';

const FIRST_PAGE = buildPage([{ id: 'Wells', month: 'January' }], 'cursor-2');
const LAST_PAGE = buildPage([
  { id: 'Clinic', month: 'January' },
  { id: 'School', month: 'December' },
]);
const UNREACHABLE_ERROR = new ApiError({ code: 'unreachable' });

const ItemList = ({ fetchPage, ...listProps }) => (
  <PagedList
    testID="list"
    query={useCursorQuery({ queryKey: ['items'], fetchPage })}
    header={<Text>Filters</Text>}
    renderItem={({ item }) => <Text>{item.id}</Text>}
    empty={{ icon: 'compass', title: 'No items' }}
    {...listProps}
  />
);

/** Each response is a page, a promise of one, or an error, in request order. */
const renderList = async (responses, listProps) => {
  const fetchPage = jest.fn();
  responses.forEach(response =>
    response instanceof Error
      ? fetchPage.mockRejectedValueOnce(response)
      : fetchPage.mockResolvedValueOnce(response),
  );
  await renderWithRuntime(<ItemList fetchPage={fetchPage} {...listProps} />);
  return fetchPage;
};

const scrollToEnd = async lastItemText => {
  await screen.findByText(lastItemText);
  fireEvent(screen.getByTestId('list'), 'endReached');
};

const pressRetry = async () =>
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

test('shows the header above a skeleton while the first page loads', async () => {
  await renderList([new Promise(() => {})]);

  expect(screen.getByText('Filters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state for an empty first page', async () => {
  await renderList([buildPage([])]);

  expect(await screen.findByText('No items')).toBeOnTheScreen();
});

test('a failed first page shows an error with a retry, not the empty state', async () => {
  await renderList([UNREACHABLE_ERROR, LAST_PAGE]);
  await screen.findByText('No connection');
  expect(screen.queryByText('No items')).toBeNull();

  await pressRetry();

  expect(await screen.findByText('Clinic')).toBeOnTheScreen();
});

test('appends pages until the cursor is null', async () => {
  const fetchPage = await renderList([FIRST_PAGE, LAST_PAGE]);

  await scrollToEnd('Wells');
  await scrollToEnd('School');

  expect(screen.getByText('Wells')).toBeOnTheScreen();
  expect(fetchPage.mock.calls.map(([{ cursor }]) => cursor)).toEqual([
    undefined,
    'cursor-2',
  ]);
});

test('shows a spinner while the next page loads', async () => {
  await renderList([FIRST_PAGE, new Promise(() => {})]);

  await scrollToEnd('Wells');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed next page keeps the rows and is fetched again only on retry', async () => {
  const fetchPage = await renderList([
    FIRST_PAGE,
    UNREACHABLE_ERROR,
    LAST_PAGE,
  ]);
  await scrollToEnd('Wells');
  await screen.findByText('We could not load more.');

  await scrollToEnd('Wells');
  await pressRetry();

  expect(await screen.findByText('School')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenCalledTimes(3);
});

test('pull to refresh replaces the rows', async () => {
  await renderList([FIRST_PAGE, LAST_PAGE]);
  await screen.findByText('Wells');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Clinic')).toBeOnTheScreen();
  expect(screen.queryByText('Wells')).toBeNull();
});

test('a section that spans two pages has one title', async () => {
  await renderList([FIRST_PAGE, LAST_PAGE], {
    grouped: true,
    getSectionTitle: item => item.month,
  });

  await scrollToEnd('Wells');

  expect(await screen.findByText('December')).toBeOnTheScreen();
  expect(screen.getAllByText('January')).toHaveLength(1);
});
