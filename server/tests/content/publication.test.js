import { describe, expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useStaffApi } from '../staff/useStaffApi.js';
import { useTestServer } from '../support/useTestServer.js';

const NEWS_ITEM = { title: 'École de Thiès', body: '<p>Open</p>' };
const PROJECT = {
  ...NEWS_ITEM,
  summary: 'A school',
  domain: 'education',
  goalMinor: 1_000_000,
  currency: 'XOF',
  locationText: 'Thiès',
};

const server = useTestServer();
const editor = useStaffApi(server, { role: 'editor' });

const postContent = (path, fields) =>
  editor.api.post(`/staff/${path}`).send(fields);
const createContent = async (path, fields) =>
  (await postContent(path, fields).expect(201)).body;
const patchContent = (path, { id, version }, fields) =>
  editor.api.patch(`/staff/${path}/${id}`).send({ version, ...fields });
const listTitles = async request =>
  (await request.expect(200)).body.items.map(({ title }) => title);

describe.each([
  ['projects', PROJECT],
  ['news', NEWS_ITEM],
  ['pages', NEWS_ITEM],
])('%s', (path, fields) => {
  const listPublicTitles = () => listTitles(server.api.get(`/${path}`));

  it('stays a draft until it is published', async () => {
    const draft = await createContent(path, fields);
    expect(await listPublicTitles()).toEqual([]);
    await patchContent(path, draft, { published: true }).expect(200);
    expect(await listPublicTitles()).toEqual([fields.title]);
  });

  it('accepts its own response as an update that changes nothing', async () => {
    const record = await createContent(path, { ...fields, published: true });
    expect((await patchContent(path, record, record)).body).toEqual(record);
  });

  it('lets one of two concurrent edits through', async () => {
    const record = await createContent(path, fields);
    const responses = await Promise.all(
      ['A', 'B'].map(title => patchContent(path, record, { title })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is created once when its request is repeated', async () => {
    const body = { ...fields, published: true, clientRequestId: 'request-1' };
    await createContent(path, body);
    await createContent(path, { ...body, title: 'Corrected' });
    expect(await listPublicTitles()).toEqual(['Corrected']);
  });

  it('keeps a later edit when its first request is repeated', async () => {
    const body = { ...fields, clientRequestId: 'request-1' };
    await patchContent(path, await createContent(path, body), {
      title: 'Edited',
    }).expect(200);
    expect((await postContent(path, body)).body.code).toBe('version_conflict');
  });

  it('refuses a blank title', async () => {
    expect(
      (await postContent(path, { ...fields, title: ' ' })).body.fieldErrors,
    ).toEqual({ title: 'required' });
  });

  it('audits each write', async () => {
    const record = await createContent(path, fields);
    await patchContent(path, record, { title: 'Renamed', body: fields.body });
    await editor.api.delete(`/staff/${path}/${record.id}`).expect(204);
    const events = await server
      .database('audit_events')
      .where({ resourceId: record.id, staffUserId: editor.user.id })
      .orderBy('createdAt');
    expect(events).toMatchObject([
      { action: 'create' },
      { action: 'update', changedFields: ['title'] },
      { action: 'delete' },
    ]);
  });
});

describe('notifications', () => {
  it.each(['news', 'project-updates'])(
    'are enqueued at the first publication of %s only',
    async path => {
      const user = await createUser(server);
      const { id: projectId } = await createProject(server);
      const countJobs = async () =>
        (await server.database('graphile_worker.jobs')).length;
      let record = await createContent(path, { ...NEWS_ITEM, projectId });
      expect(await countJobs()).toBe(0);

      record = (await patchContent(path, record, { published: true })).body;
      await server.runJobs();
      for (const fields of [
        { title: 'Edited' },
        { published: false },
        { published: true },
      ]) {
        record = (await patchContent(path, record, fields).expect(200)).body;
      }
      expect(await countJobs()).toBe(0);
      expect(
        (await server.api.get('/me/notifications').set(user.headers)).body
          .items,
      ).toHaveLength(1);
    },
  );
});

describe('projects', () => {
  it('combines both currencies in raisedMinor', async () => {
    const { id } = await createContent('projects', PROJECT);
    await createDonation(server, { projectId: id, amountMinor: 50_000 });
    expect((await editor.api.get(`/staff/projects/${id}`)).body).toMatchObject({
      raisedMinor: 327_979,
      percentRaised: 32,
    });
  });

  it('refuses to delete one that has donations', async () => {
    const { id } = await createProject(server);
    await createDonation(server, { projectId: id });
    expect((await editor.api.delete(`/staff/projects/${id}`)).body.code).toBe(
      'project_in_use',
    );
  });

  it('refuses an update to an unknown project', async () => {
    const { body } = await postContent('project-updates', {
      ...NEWS_ITEM,
      projectId: editor.user.id,
    });
    expect(body.fieldErrors).toEqual({ projectId: 'invalid' });
  });
});

describe('pages', () => {
  it('takes the slug from the title and the language from Accept-Language', async () => {
    const { body } = await postContent('pages', NEWS_ITEM).set(
      'Accept-Language',
      'fr',
    );
    expect(body).toMatchObject({ slug: 'ecole-de-thies', language: 'fr' });
  });

  it('allows a slug once per language', async () => {
    await createContent('pages', { ...NEWS_ITEM, language: 'en' });
    await createContent('pages', { ...NEWS_ITEM, language: 'fr' });
    const { body } = await postContent('pages', {
      ...NEWS_ITEM,
      language: 'fr',
    });
    expect(body.fieldErrors).toEqual({ slug: 'slug_taken' });
  });
});

describe('news', () => {
  it('can be backdated at its first publication', async () => {
    const publishedAt = '2020-05-01T10:00:00.000Z';
    expect(
      await createContent('news', {
        ...NEWS_ITEM,
        published: true,
        publishedAt,
      }),
    ).toMatchObject({ publishedAt });
  });

  it.each([{ q: 'ecole' }, { published: false }])(
    'is filtered by %o',
    async filter => {
      await createContent('news', NEWS_ITEM);
      await createContent('news', {
        ...NEWS_ITEM,
        title: 'Wells',
        published: true,
      });
      expect(
        await listTitles(editor.api.get('/staff/news').query(filter)),
      ).toEqual([NEWS_ITEM.title]);
    },
  );
});
