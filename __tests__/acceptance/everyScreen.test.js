import { screen, waitFor } from '@testing-library/react-native';

import { stackRoutes } from '../../src/routes/stackRoutes';
import { expectAccessibleControls } from '../support/accessibility';
import { renderAsUser } from '../support/accountSteps';
import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';
import { pressButton } from '../support/steps';

const server = setUpRealServer();

const TAB_NAMES = ['Home', 'Projects', 'Donate', 'Messages', 'Account'];
// These close by themselves for a signed-in user.
const VISITOR_ROUTE_NAMES = ['SignIn', 'CreateAccount'];
const ROUTE_NAMES = stackRoutes.map(({ name }) => name);

/** Creates a record for each screen that shows one, and returns the params of those routes. */
const createRouteParams = async userId => {
  await server.runFixture('createTransferAccount');
  const project = await server.runFixture('createProject');
  const newsItem = await server.runFixture('createNewsItem');
  const page = await server.runFixture('createPage');
  const createPayment = async (fixtureName, overrides) => ({
    paymentId: (await server.runFixture(fixtureName, { userId, ...overrides }))
      .id,
  });
  return {
    ProjectDetail: { projectId: project.id },
    NewsDetail: { newsId: newsItem.id },
    PageDetail: { slug: page.slug },
    PdfViewer: { fileName: 'reports/annual.pdf', title: 'Annual report' },
    PaymentStatus: await createPayment('createDonation', { status: 'failed' }),
    Receipt: await createPayment('createDonation'),
    TransferInstructions: await createPayment('createTransfer'),
  };
};

// A phone throws on these, but the test renderer accepts them.
const findStringsOutsideText = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .flatMap(view => view.children)
    .filter(child => typeof child === 'string');

const checkLoadedScreen = async ({ runtime }) => {
  await waitFor(() => {
    expect(runtime.queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });
  expectAccessibleControls();
  expect(findStringsOutsideText()).toEqual([]);
};

test.each([
  ['visitor', () => renderApp({ server }), ROUTE_NAMES],
  [
    'member',
    member => renderAsUser(server, member),
    ROUTE_NAMES.filter(name => !VISITOR_ROUTE_NAMES.includes(name)),
  ],
])(
  'every screen has accessible controls and a way out for a %s',
  async (_userKind, launchApp, routeNames) => {
    const member = await server.runFixture('createMember');
    const routeParams = await createRouteParams(member.id);
    const app = await launchApp(member);

    for (const tabName of TAB_NAMES) {
      await app.navigate('Tabs', { screen: tabName });
      await checkLoadedScreen(app);
      expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
    }
    for (const routeName of routeNames) {
      await app.navigate(routeName, routeParams[routeName]);
      await checkLoadedScreen(app);
      expect(app.getCurrentRoute().name).toBe(routeName);
      await pressButton(/^(Back|Close)$/);
      await waitFor(() => expect(app.getCurrentRoute().name).toBe('Account'));
    }
  },
);
