import { describe, expect, test } from 'vitest';
import { buildList, CLEAN_LIST, HEADER, useMemberApi } from './useMemberApi.js';

const { importList, uploadList } = useMemberApi();

const previewRows = async (content, options) =>
  (await importList(content, { dryRun: true, ...options })).rows;
const previewMembers = async content =>
  (await previewRows(content)).map(row => row.member);

async function previewCells(cells, options) {
  const row = { name: 'Awa Ba', end_date: '2027-12-31', ...cells };
  const content = `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`;
  return (await previewRows(content, options))[0];
}

const replaceDelimiter = delimiter => CLEAN_LIST.replace(/,(?! )/g, delimiter);

describe('a list as a spreadsheet saves it', () => {
  test.each([
    ['a BOM', `\uFEFF${CLEAN_LIST}`],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['CRLF', CLEAN_LIST.replaceAll('\n', '\r\n')],
    ['a title row', `Liste des membres, 2027\n\n${CLEAN_LIST}`],
    ['empty rows', CLEAN_LIST.replaceAll('\n', '\n\n,,,,,,,,\n')],
    ['a repeated header', `${CLEAN_LIST}${HEADER}\n`],
    ['a space after a closing quote', CLEAN_LIST.replace('",', '" ,')],
    [
      'each line in one cell',
      CLEAN_LIST.replace(/.+/g, line => `"${line.replaceAll('"', '""')}"`),
    ],
    [
      'other English headers',
      CLEAN_LIST.replace(
        HEADER,
        'Name,E-mail address,Phone no.,Country,Town,Member #,Plan,Membership start date,Membership end date',
      ),
    ],
    ['decomposed accents', CLEAN_LIST.normalize('NFD')],
    [
      'day-first dates',
      CLEAN_LIST.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1'),
    ],
    [
      'French headers',
      CLEAN_LIST.replace(
        HEADER,
        'Nom et prénoms,Courriel,Téléphone,Pays,Ville,N° d’adhérent,Formule,Date de début,Date de fin (JJ/MM/AAAA)',
      ),
    ],
  ])('reads like the clean list with %s', async (_, content) => {
    expect(await previewMembers(content)).toEqual(
      await previewMembers(CLEAN_LIST),
    );
  });

  test('joins first and last name columns', async () => {
    const [member] = await previewMembers('Nom;Prénom;Fin\nBa;Awa;31/12/2027');
    expect(member.fullName).toBe('Awa Ba');
  });

  test('names the columns that it ignores', async () => {
    const report = await importList(
      'Nom;Profession;Fin\nAwa Ba;Sage-femme;31/12/2027',
      { dryRun: true },
    );
    expect(report.ignoredColumns).toEqual(['Profession']);
  });

  test('numbers the lines as the spreadsheet does', async () => {
    const rows = await previewRows(
      'Members\n\nname,end\n"Awa\nBa",2027-12-31\n\nIssa Ka,soon',
    );
    expect(rows.map(row => row.line)).toEqual([4, 6]);
  });
});

describe('a cell', () => {
  test.each([
    [{ end_date: '03/04/2027' }, { endDate: '2027-04-03' }],
    [{ end_date: '3.4.27' }, { endDate: '2027-04-03' }],
    [{ end_date: '1er août 2027' }, { endDate: '2027-08-01' }],
    [{ end_date: '31-Dec-27' }, { endDate: '2027-12-31' }],
    [{ end_date: '2027-04-03 00:00:00' }, { endDate: '2027-04-03' }],
    [{ end_date: '', start_date: '29/02/2028' }, { endDate: '2029-02-28' }],
    [
      { phone: '77 000 00 11', country: 'Sénégal' },
      { phone: '+221770000011', country: 'SN' },
    ],
    [{ phone: '22370000012', country: 'ml' }, { phone: '+22370000012' }],
    [{ phone: '612345678', country: 'France' }, { phone: '+33612345678' }],
    [{ email: ' Awa.Ba@Example.org ' }, { email: 'awa.ba@example.org' }],
    [{ email: '-' }, { email: null }],
    [{ member_number: 'm-2025-00042' }, { memberNumber: 'M-2025-00042' }],
    [
      { member_number: '0042' },
      { memberNumber: null, legacyMemberNumber: '0042' },
    ],
    [{ member_number: '="0042"' }, { legacyMemberNumber: '0042' }],
    [{ plan: 'Réduite' }, { planId: expect.any(String) }],
  ])('%j reads as %j', async (cells, expectedMember) => {
    expect(await previewCells(cells)).toMatchObject({
      problems: [],
      member: expectedMember,
    });
  });

  test('with a local phone number takes the default country', async () => {
    const { member } = await previewCells(
      { phone: '77 000 00 11' },
      { country: 'SN' },
    );
    expect(member.phone).toBe('+221770000011');
  });

  test.each([
    [{ name: '' }, 'missing_name'],
    [{ name: 'a'.repeat(121) }, 'text_too_long'],
    [{ name: 'AÃ¯ssata' }, 'garbled_text'],
    [{ name: '?emba K?n?' }, 'garbled_text'],
    [{ email: 'awa@example' }, 'invalid_email'],
    [{ phone: '+221 77' }, 'invalid_phone'],
    [{ phone: '77 000 00 11' }, 'phone_without_country'],
    [{ phone: '2,2177E+11' }, 'rounded_number'],
    [{ country: 'Atlantis' }, 'unknown_country'],
    [{ plan: 'Annual' }, 'unknown_plan'],
    [{ end_date: '31/02/2027' }, 'invalid_date'],
    [{ end_date: '46752' }, 'invalid_date'],
    [{ end_date: '' }, 'missing_dates'],
    [{ start_date: '2028-01-01' }, 'end_before_start'],
    [{ end_date: '2027-12-31;Dakar' }, 'extra_cells'],
  ])('%j has the problem %s', async (cells, code) => {
    expect(await previewCells(cells)).toMatchObject({
      line: 2,
      action: 'problem',
      problems: [{ code }],
    });
  });
});

describe('a whole file is refused', () => {
  test.each(
    [
      [
        'month_first_date',
        `${CLEAN_LIST}Awa Ba,,,,,,,01/02/2027,12/31/2027`,
        5,
      ],
      ['month_first_date', 'name,end,born\nAwa,03/04/2027,12/31/1980', 2],
      ['not_utf8_text', Buffer.from('name,end\nInès,2027-12-31', 'latin1')],
      ['not_utf8_text', Buffer.from(CLEAN_LIST, 'utf16le')],
      ['missing_header', ''],
      ['missing_header', CLEAN_LIST.replace(HEADER, '')],
      ['missing_name_column', 'email,end_date\na@example.org,2027-12-31', 1],
      ['missing_date_column', 'name,email\nAwa,a@example.org', 1],
      ['duplicate_column', 'name,email,courriel,end\nAwa,,,2027-12-31', 1],
      [
        'malformed_csv',
        buildList('Awa Ba,,,,,,,,2027-12-31', '"Issa Ka,,,,,,,,2027-12-31'),
        3,
      ],
      ['no_rows', HEADER],
      ['too_many_rows', `name,end\n${'Awa,2027-12-31\n'.repeat(100_001)}`],
    ].map(([code, content, line]) => ({ code, content, line })),
  )('as $code', async ({ code, content, line }) => {
    const { body } = await uploadList(content).expect(422);
    expect(body.fieldErrors).toEqual({ file: code });
    expect(body.problem.line).toBe(line);
  });
});
