import { stallRequests } from '../support/interceptRequests';
import { describeInEachLanguage, expect, test } from '../support/screenshots';
import { scrollToEnd } from '../support/scrollScreen';

const MESSAGES_LINK = 'yiriwa://messages';
const GRANTED = { notifications: 'granted' };

const createSession = async (server, language, overrides) => {
  const { token, id, email, fullName } = await server.runFixture('createUser', {
    language,
    ...overrides,
  });
  return { token, user: { id, email, fullName } };
};

const signInSampleMember = async (server, request) => {
  await server.runFixture('seedSampleContent');
  const response = await request.post(`${server.url}/auth/login`, {
    data: await server.runFixture('getSampleConversationLogin'),
  });
  return response.json();
};

const getButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first();

describeInEachLanguage(() => {
  test('thread', async ({
    server,
    request,
    page,
    openApp,
    translate,
    captureLoadingStates,
    captureScreenshot,
  }) => {
    const session = await signInSampleMember(server, request);
    await captureLoadingStates({
      name: 'messages',
      requestPath: '/messages',
      openScreen: () => openApp({ session, link: MESSAGES_LINK }),
    });
    await getButton(page, translate('images.open')).click();
    await captureScreenshot('messages-attachment');
  });

  test('next pages', async ({
    server,
    page,
    language,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    const session = await createSession(server, language);
    await server.runFixture('createLongConversation', session.user.id);
    await stallRequests(page, url => url.searchParams.has('cursor'));
    const captureNextPage = async name => {
      await expect(page.getByText('Well number 25').last()).toBeVisible();
      await scrollToEnd(page);
      await expect(
        page.getByLabel(translate('loading')).last(),
      ).toBeInViewport();
      await captureScreenshot(`${name}-next-page`);
    };

    await openApp({ session, link: MESSAGES_LINK });
    await captureNextPage('messages');

    await openApp({ session, permissions: GRANTED });
    await getButton(page, translate('messaging:inbox.title')).click();
    await captureNextPage('notification-inbox');
  });

  test('writing', async ({
    server,
    page,
    language,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    await openApp({ link: MESSAGES_LINK });
    await expect(getButton(page, translate('actions.signIn'))).toBeVisible();
    await captureScreenshot('messages-signed-out');

    // Events are dropped, and the handshake passes, so a message stays unacknowledged.
    let socketRoute;
    await page.routeWebSocket(/socket\.io/, route => {
      socketRoute = route;
      const serverRoute = route.connectToServer();
      route.onMessage(
        frame => frame.includes('message:send') || serverRoute.send(frame),
      );
    });
    await openApp({
      session: await createSession(server, language),
      link: MESSAGES_LINK,
    });
    await expect(
      page.getByText(translate('messaging:thread.empty.title')),
    ).toBeVisible();
    await captureScreenshot('messages-empty');

    const composer = page.getByLabel(translate('messaging:composer.label'));
    await composer.fill('Bonjour ! '.repeat(401));
    await captureScreenshot('messages-too-long');

    await composer.fill(
      'Bonjour, puis-je visiter les puits de Podor en mars ?',
    );
    await getButton(page, translate('messaging:composer.send')).click();
    await captureScreenshot('messages-sending');

    await page.routeWebSocket(/socket\.io/, route => route.close());
    await socketRoute.close();
    await expect(
      page.getByText(translate('messaging:thread.statuses.failed')),
    ).toBeVisible();
    await captureScreenshot('messages-failed');
    await getButton(page, translate('messaging:thread.discard.action')).click();
    await captureScreenshot('messages-discard');
  });

  test('inbox', async ({
    server,
    page,
    language,
    openApp,
    translate,
    captureLoadingStates,
    captureScreenshot,
  }) => {
    const openInbox = async options => {
      await openApp(options);
      await getButton(page, translate('messaging:inbox.title')).click();
    };
    await openInbox();
    await captureScreenshot('notification-inbox-signed-out');

    const session = await createSession(server, language);
    await server.runFixture('createInboxNotifications', session.user.id);
    await captureLoadingStates({
      name: 'notification-inbox',
      requestPath: '/me/notifications',
      openScreen: () => openInbox({ session, permissions: GRANTED }),
    });
    await openApp({ session, permissions: GRANTED });
    await captureScreenshot('notification-badges');

    await openInbox({ session: await createSession(server, language) });
    await expect(
      page.getByText(translate('messaging:inbox.empty.title')),
    ).toBeVisible();
    await captureScreenshot('notification-inbox-empty');
  });

  test('settings', async ({
    server,
    page,
    language,
    openApp,
    translate,
    captureLoadingStates,
    captureScreenshot,
  }) => {
    const session = await createSession(server, language);
    const openSettings = async notifications => {
      await openApp({ session, permissions: { notifications } });
      await getButton(page, translate('messaging:inbox.title')).click();
      await getButton(page, translate('messaging:inbox.openSettings')).click();
    };
    await captureLoadingStates({
      name: 'notification-settings',
      requestPath: '/me/notification-prefs',
      openScreen: () => openSettings('granted'),
    });
    for (const status of ['undetermined', 'denied']) {
      await openSettings(status);
      await expect(page.getByRole('switch')).toHaveCount(4);
      await captureScreenshot(`notification-settings-${status}`);
    }
  });
});
