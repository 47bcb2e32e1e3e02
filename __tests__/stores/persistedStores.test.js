import { act } from '@testing-library/react-native';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { useLanguage } from '../../src/hooks/useLanguage';
import { usePersistedStore } from '../../src/hooks/usePersistedStore';
import { setAppState } from '../support/appState';
import { buildSession } from '../support/createTestDevice';
import { renderHookWithRuntime } from '../support/renderWithRuntime';

const renderDraftStore = (definitionOverrides, adapters) => {
  const draftStore = {
    name: 'draft',
    scope: 'device',
    version: 1,
    createState: set => ({ body: '', setBody: body => set({ body }) }),
    ...definitionOverrides,
  };
  return renderHookWithRuntime(() => usePersistedStore(draftStore), {
    session: buildSession(),
    adapters,
  });
};

const signOut = app => act(app.runtime.sessionStore.getState().endSession);

test.each(['device', 'account'])(
  'a store with the %s scope is hydrated at its first render',
  async scope => {
    const app = await renderDraftStore({ scope });

    await act(() => app.result.current.setBody('Bonjour'));
    await app.relaunch();

    expect(app.result.current.body).toBe('Bonjour');
  },
);

test.each([
  ['device', 'Bonjour'],
  ['account', ''],
])(
  'after sign-out, a store with the %s scope holds %j',
  async (scope, body) => {
    const app = await renderDraftStore({ scope });
    await act(() => app.result.current.setBody('Bonjour'));

    await signOut(app);

    expect(app.result.current.body).toBe(body);
  },
);

test('a write that comes after sign-out does not reach storage', async () => {
  const app = await renderDraftStore({ scope: 'account' });
  const { setBody } = app.result.current;

  await signOut(app);
  await setBody('Bonjour');

  expect(await app.adapters.storage.getAllKeys()).toEqual([]);
});

test('migrates the value that an earlier version stored', async () => {
  const storage = createFakeStorage({
    'device/store/draft': '{"state":{"text":"Bonjour"},"version":1}',
  });

  const app = await renderDraftStore(
    { version: 2, migrate: ({ text }) => ({ body: text }) },
    { storage },
  );

  expect(app.result.current.body).toBe('Bonjour');
});

test('starts from the initial state when the stored value is corrupt', async () => {
  const storage = createFakeStorage({ 'device/store/draft': '{"state":' });

  const app = await renderDraftStore({}, { storage });

  expect(app.result.current.body).toBe('');
});

describe('language', () => {
  test("follows the phone's language when it changes", async () => {
    const app = await renderHookWithRuntime(useLanguage, { language: 'en' });

    app.adapters.deviceLocale.getLanguage = () => 'fr';
    await setAppState('active');

    expect(app.result.current.language).toBe('fr');
  });

  test("a choice overrides the phone's language, also after a relaunch", async () => {
    const app = await renderHookWithRuntime(useLanguage, { language: 'en' });

    await act(() => app.result.current.chooseLanguage('fr'));
    expect(app.result.current.language).toBe('fr');

    await app.relaunch();
    expect(app.result.current.language).toBe('fr');
  });
});
