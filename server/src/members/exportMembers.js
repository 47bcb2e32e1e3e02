import { sendCsvExport } from '../lib/csvExport.js';
import { getToday } from '../lib/dates.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { selectMembers } from './queries.js';

function selectLatestPlanName(database) {
  return database('membership_periods as periods')
    .leftJoin('membership_plans as plans', 'plans.id', 'periods.plan_id')
    .where('periods.user_id', database.ref('users.id'))
    .orderBy('periods.end_date', 'desc')
    .first('plans.name_en')
    .as('plan_name');
}

/** Streams the users who have a member number, in the columns that the import reads. */
export async function exportMembers(
  context,
  response,
  { staffUser, filter, language },
) {
  const { database } = context;
  const today = getToday(context);
  await recordAuditEvent(database, staffUser, {
    action: 'export',
    resourceType: 'member',
  });
  await sendCsvExport(response, {
    fileName: `members-${today}.csv`,
    language,
    query: selectMembers(database, { ...filter, today })
      .whereNotNull('member_number')
      .select(selectLatestPlanName(database)),
    orderBy: { memberNumber: 'member_number' },
    columns: {
      full_name: user => user.fullName,
      email: user => user.email,
      phone: user => user.phone,
      country: user => user.country,
      city: user => user.city,
      member_number: user => user.memberNumber,
      plan: user => user.planName,
      start_date: user => user.membershipStartDate,
      end_date: user => user.membershipEndDate,
      legacy_member_number: user => user.legacyMemberNumber,
      language: user => user.language,
    },
  });
}
