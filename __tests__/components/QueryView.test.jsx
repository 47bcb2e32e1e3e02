import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ApiError } from '../../src/api/ApiError';
import { QueryView } from '../../src/components/QueryView';
import { renderWithRuntime } from '../support/renderWithRuntime';

const REFRESH_FAILURE = /We could not refresh this/;

const TitleList = ({ fetchTitles }) => {
  const query = useQuery({ queryKey: ['titles'], queryFn: fetchTitles });
  return (
    <>
      <Text>{`Status: ${query.status}`}</Text>
      <QueryView
        query={query}
        isEmpty={titles => titles.length === 0}
        empty={{ icon: 'compass', title: 'No titles' }}
      >
        {titles => <Text>{titles.join()}</Text>}
      </QueryView>
    </>
  );
};

const renderTitles = fetchTitles =>
  renderWithRuntime(<TitleList fetchTitles={fetchTitles} />);

const renderFailedRefresh = async errorFields => {
  const app = await renderTitles(
    jest
      .fn()
      .mockResolvedValueOnce(['Wells'])
      .mockRejectedValue(new ApiError(errorFields)),
  );
  await screen.findByText('Wells');
  app.runtime.queryClient.refetchQueries();
  await screen.findByText('Status: error');
};

test('shows a skeleton until the data arrives', async () => {
  let resolveTitles;
  await renderTitles(() => new Promise(resolve => (resolveTitles = resolve)));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  resolveTitles(['Wells']);

  expect(await screen.findByText('Wells')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('shows the empty state for empty data', async () => {
  await renderTitles(async () => []);

  expect(await screen.findByText('No titles')).toBeOnTheScreen();
});

test.each([
  [{ code: 'timeout' }, 'That took too long'],
  [{ code: 'unreachable' }, 'No connection'],
  [{ code: 'not_found', status: 404 }, 'No longer available'],
  [{ code: 'internal_error', status: 500 }, 'We could not load this'],
])(
  'a first load that fails with %j shows "%s" and can be retried',
  async (errorFields, title) => {
    await renderTitles(
      jest
        .fn()
        .mockRejectedValueOnce(new ApiError(errorFields))
        .mockResolvedValue(['Wells']),
    );
    expect(await screen.findByText(title)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Wells')).toBeOnTheScreen();
  },
);

test('keeps cached data when the server is unreachable', async () => {
  await renderFailedRefresh({ code: 'unreachable' });

  expect(screen.getByText('Wells')).toBeOnTheScreen();
  expect(screen.queryByText(REFRESH_FAILURE)).toBeNull();
});

test('keeps cached data and says so when the server refuses a refresh', async () => {
  await renderFailedRefresh({ code: 'internal_error', status: 500 });

  expect(await screen.findByText(REFRESH_FAILURE)).toBeOnTheScreen();
  expect(screen.getByText('Wells')).toBeOnTheScreen();
});

test('hides cached data that the server no longer has', async () => {
  await renderFailedRefresh({ code: 'not_found', status: 404 });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Wells')).toBeNull();
});
