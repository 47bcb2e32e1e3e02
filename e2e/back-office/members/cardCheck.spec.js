import { expect, expectAccessiblePage, test } from '../fixtures';

test.use({ viewport: { width: 390, height: 844 } });

async function openCardCheck({ page, server }) {
  await page.goto(`${server.url}/admin/card-check/`);
  await expect(
    page.getByText('Ready to work offline', { exact: true }),
  ).toBeVisible();
}

async function scanPhoto({ page, server }, qrPayload) {
  const image = await server.runFixture('renderQrCode', qrPayload);
  await page.locator('input[type=file]').setInputFiles({
    name: 'card.png',
    mimeType: 'image/png',
    buffer: Buffer.from(image, 'base64'),
  });
}

const getVerdict = page => page.getByRole('heading', { level: 2 });

const dismissResult = page =>
  page.getByRole('button', { name: 'Scan the next card' }).click();

test('checks a genuine, an expired and an altered card offline, after a reload', async ({
  page,
  server,
}) => {
  const member = await server.runFixture('createMemberWithCard', {
    endDate: '2099-04-03',
  });
  const formerMember = await server.runFixture('createMemberWithCard', {
    endDate: '2020-04-03',
  });
  const alteredPayload = await server.runFixture(
    'alterCard',
    formerMember.qrPayload,
    '2099-04-03',
  );
  await openCardCheck({ page, server });
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await expectAccessiblePage(page);

  await scanPhoto({ page, server }, member.qrPayload);
  await expect(getVerdict(page)).toHaveText('Valid');
  await expect(page.getByRole('definition')).toHaveText([
    member.memberNumber,
    '3 April 2099',
  ]);
  await expect(page.getByText('Checked offline')).toBeVisible();
  await expectAccessiblePage(page);

  await dismissResult(page);
  await scanPhoto({ page, server }, formerMember.qrPayload);
  await expect(getVerdict(page)).toHaveText('Expired');
  await expect(page.getByRole('definition')).toHaveText([
    formerMember.memberNumber,
    '3 April 2020',
  ]);

  await dismissResult(page);
  await scanPhoto({ page, server }, alteredPayload);
  await expect(getVerdict(page)).toHaveText('Not genuine');
  await expect(page.getByRole('definition')).toHaveCount(0);
});

test('checks a card signed with a newer key only once back online', async ({
  page,
  server,
  openBackOffice,
}) => {
  await openBackOffice('/');
  await openCardCheck({ page, server });
  await page.context().setOffline(true);
  const qrPayload = await server.runFixture('issueCardWithNewKey');

  await scanPhoto({ page, server }, qrPayload);
  await expect(getVerdict(page)).toHaveText('Cannot be checked');
  await expect(page.getByRole('definition')).toHaveCount(0);

  await page.context().setOffline(false);
  await dismissResult(page);
  await scanPhoto({ page, server }, qrPayload);
  await expect(getVerdict(page)).toHaveText('Valid');
});

test("shows an editor the member's name from the camera", async ({
  page,
  server,
  openBackOffice,
}) => {
  const { qrPayload } = await server.runFixture('createMemberWithCard');
  await page.addInitScript(
    base64 => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new window.Image(), {
          src: `data:image/png;base64,${base64}`,
        });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: image.width,
          height: image.height,
        });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 100);
        return canvas.captureStream();
      };
    },
    await server.runFixture('renderQrCode', qrPayload),
  );
  await openBackOffice('/', { role: 'editor' });
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name: 'Card check' }).click();

  await page.getByRole('button', { name: 'Start the camera' }).click();

  await expect(getVerdict(page)).toHaveText('Valid');
  await expect(page.getByText('Awa Ndoye')).toBeVisible();
});

test("catches an erased member's card online", async ({
  page,
  server,
  openBackOffice,
}) => {
  const { id, qrPayload } = await server.runFixture('createMemberWithCard');
  await openBackOffice('/');
  await page.request.delete(`${server.url}/staff/members/${id}`);
  await openCardCheck({ page, server });

  await scanPhoto({ page, server }, qrPayload);

  await expect(getVerdict(page)).toHaveText('No longer valid');
});

test('explains a camera that does not start, in French', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new window.DOMException('', 'NotAllowedError'));
  });
  await openCardCheck({ page, server });
  await page.getByRole('button', { name: 'Français' }).click();

  await page.getByRole('button', { name: 'Activer la caméra' }).click();

  await expect(page.getByRole('alert')).toContainText('La caméra est bloquée');
});
