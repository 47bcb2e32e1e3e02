import { expect, test } from './fixtures';
import { uploadFile, writeUploadFiles } from './formSteps';

test('an editor answers a message that arrives live, and hides a flagged wall entry', async ({
  server,
  page,
  request,
  openBackOffice,
}) => {
  const member = await server.runFixture('createMember', {
    fullName: 'Fatou Ba',
  });
  const { donationId } = await server.runFixture('createDonation', {
    publicMessage: 'Buy my product',
  });
  await request.post(`${server.url}/donations/${donationId}/flags`);

  await test.step('answer', async () => {
    await openBackOffice('/conversations', { role: 'editor' });
    await expect(page.getByText('No messages yet')).toBeVisible();
    await server.runFixture(
      'createUserMessage',
      member.id,
      'Where is my card?',
    );
    await page.getByRole('link', { name: 'Fatou Ba' }).click();
    await expect(page.getByText(member.memberNumber)).toBeVisible();
    await page.getByLabel('Your reply').fill('Under Account.');
    await page.getByRole('button', { name: 'Send' }).click();
    await expect(page.getByRole('log')).toContainText('Under Account.');

    const history = await request.get(`${server.url}/messages`, {
      headers: member.headers,
    });
    expect((await history.json()).items).toMatchObject([
      { senderRole: 'staff', body: 'Under Account.' },
      { senderRole: 'member', readAt: expect.any(String) },
    ]);
  });

  await test.step('hide', async () => {
    await page.getByRole('link', { name: 'Donation wall' }).click();
    const entry = page
      .getByRole('listitem')
      .filter({ hasText: 'Buy my product' });
    await expect(entry).toContainText('1 flag');
    await entry.getByRole('button', { name: 'Hide' }).click();
    await expect(entry.getByRole('button', { name: 'Restore' })).toBeVisible();

    const wall = await request.get(`${server.url}/donations/wall`);
    expect((await wall.json()).items).toEqual([]);
  });
});

test('a reply carries an image, once a wrong file is replaced', async ({
  server,
  page,
  request,
  openBackOffice,
}, testInfo) => {
  const { imagePath, pdfPath } = await writeUploadFiles(server, testInfo);
  const { id, headers } = await server.runFixture('createMember');
  await server.runFixture('createUserMessage', id, 'Is the well finished?');
  await openBackOffice('/conversations', { role: 'editor' });
  await page.getByRole('link', { name: 'Is the well finished?' }).click();

  await uploadFile(page, 'Attach an image', pdfPath);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Choose a JPEG or PNG image.')).toBeVisible();
  await uploadFile(page, 'Attach an image', imagePath);
  await expect(page.getByText('Choose a JPEG or PNG image.')).toBeHidden();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('log').getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  const history = await request.get(`${server.url}/messages`, { headers });
  const [{ attachmentUrl }] = (await history.json()).items;
  await expect(await request.get(attachmentUrl, { headers })).toBeOK();
});

test("an editor cannot open an admin's page", async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/settings', { role: 'editor' });
  await expect(page.getByText('Only an admin can do this.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Settings' })).toHaveCount(0);
});
