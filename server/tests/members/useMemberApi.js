import { beforeEach } from 'vitest';
import { createStaffUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

export const HEADER =
  'full_name,email,phone,country,city,member_number,plan,start_date,end_date';

export const CLEAN_LIST = `${HEADER}
Ñeneh Sow,neneh.sow@example.org,+221770000011,SN,Kédougou,M-2025-00042,Standard annual,2026-04-03,2027-04-03
Ɓaaba Sɔrɔ,,+22370000012,ML,Sévaré,A-117,Reduced annual,2026-12-31,2027-12-31
"Ouédraogo, Inès",ines@example.org,,FR,Orléans,,Standard annual,2025-08-15,2026-08-15
`;

export const buildList = (...rows) => [HEADER, ...rows].join('\n');

/** Starts a test server on 10 January 2027, and returns it with calls made as an admin. */
export function useMemberApi() {
  const server = useTestServer();
  let headers;
  beforeEach(async () => {
    server.clock.set('2027-01-10T12:00:00Z');
    ({ headers } = await createStaffUser(server));
  });
  const request = (method, path) =>
    server.api[method](`/staff/${path}`).set(headers);

  const uploadList = (content, { attachLines = '', ...query } = {}) =>
    request('post', 'members/import')
      .query(query)
      .field({ attachLines })
      .attach('file', Buffer.from(content), 'members.csv');

  return {
    server,
    request,
    uploadList,
    importList: async (content, options) =>
      (await uploadList(content, options).expect(200)).body,
    listMembers: async query =>
      (
        await request('get', 'members')
          .query(query ?? {})
          .expect(200)
      ).body.items,
  };
}
