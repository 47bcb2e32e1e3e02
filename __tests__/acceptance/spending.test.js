import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';
import { pressButton } from '../support/steps';

const server = setUpRealServer();

test('a project shows what was spent and what remains, then each expense', async () => {
  const { id: projectId } = await server.runFixture('createProject');
  await server.runFixture('createDonation', { projectId, amountMinor: 50_000 });
  await server.runFixture('createExpense', { projectId, amountMinor: 12_000 });
  const app = await renderApp({ server });

  await app.navigate('ProjectDetail', { projectId });
  expect(await screen.findByText('€380')).toBeOnTheScreen();
  expect(screen.getByText('Works and services')).toBeOnTheScreen();

  await pressButton(/Where the money went/);
  expect(await screen.findByText('Drilling')).toBeOnTheScreen();
});

test('spending beyond what was raised reads as an advance', async () => {
  await server.runFixture('createExpense');
  const app = await renderApp({ server });

  await app.navigate('ProjectSpending');

  expect(
    await screen.findByText('Advanced by the foundation'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Remaining')).toBeNull();
});

test('a fund with no expense says so', async () => {
  const app = await renderApp({ server });

  await app.navigate('ProjectSpending');

  expect(await screen.findByText('No spending yet')).toBeOnTheScreen();
});
