import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createUser } from '../fixtures/users.js';
import { buildList, CLEAN_LIST, useMemberApi } from './useMemberApi.js';

const { server, request, importList } = useMemberApi();

const FORMULA_LIST = `${CLEAN_LIST}=2+3,,,,@home,,,,2027-12-31`;

const exportList = async (query = {}) =>
  (await request('get', 'members/export').query(query).expect(200)).text;
const exportRows = async query =>
  parse(await exportList(query), { bom: true, columns: true });

test('starts with the BOM from which Excel reads accents', async () => {
  await importList(buildList('Aïssatou Traoré,,,,,,,,2027-12-31'));
  expect(await exportList()).toMatch(/^\uFEFFfull_name,.*\r\nAïssatou Traoré,/);
});

test('keeps a name from running as a formula', async () => {
  await importList(buildList('=2+3,,,,,,,,2027-12-31'));
  expect(await exportRows()).toMatchObject([{ full_name: "'=2+3" }]);
});

test('follows the filters, and omits accounts that never joined', async () => {
  await createUser(server);
  await importList(CLEAN_LIST);
  expect(await exportRows()).toHaveLength(3);
  expect(await exportRows({ status: 'expired' })).toMatchObject([
    { email: 'ines@example.org' },
  ]);
});

test.each(['en', 'fr'])('imports again unchanged in %s', async language => {
  await importList(FORMULA_LIST);
  const report = await importList(await exportList({ language }));
  expect(report.counts).toMatchObject({ create: 0, unchanged: 4, problem: 0 });
});

test('restores the same members in an empty database', async () => {
  await importList(FORMULA_LIST);
  const exportedList = await exportList();
  await server.database.raw(
    'DELETE FROM users; DELETE FROM member_numbers; DELETE FROM member_import_keys',
  );
  await importList(exportedList);
  expect(await exportList()).toBe(exportedList);
});

test('holds every member of a list longer than one batch', async () => {
  const rows = Array.from(
    { length: 1200 },
    (_, index) => `Member ${index},,,,,,,,2027-12-31`,
  );
  await importList(buildList(...rows));
  const names = (await exportRows()).map(row => row.full_name);
  expect(names).toEqual(rows.map(row => row.split(',')[0]));
});

test('is audited', async () => {
  await exportList();
  expect(await server.database('audit_events')).toMatchObject([
    { action: 'export', resourceType: 'member' },
  ]);
});
