import { getToday } from '../lib/dates.js';
import { requireRecord } from '../lib/errors.js';
import { getImageUrl } from '../lib/images.js';
import { fetchPage } from '../lib/pagination.js';
import { getMembershipStatus } from '../memberships/dates.js';
import { MEMBER_ORDER, selectMembers } from './queries.js';

const RECENT_PAYMENT_COUNT = 50;

function serializeMember(context, user) {
  return {
    id: user.id,
    fullName: user.fullName,
    email: user.email,
    phone: user.phone,
    country: user.country,
    city: user.city,
    language: user.language,
    photoUrl: getImageUrl(context.config, 'photos', user.photoId),
    memberNumber: user.memberNumber,
    legacyMemberNumber: user.legacyMemberNumber,
    status: getMembershipStatus(user.membershipEndDate, getToday(context)),
    startDate: user.membershipStartDate,
    endDate: user.membershipEndDate,
    claimed: user.passwordHash !== null,
    createdAt: user.createdAt,
  };
}

export function listMembers(context, { q, status, cursor, limit }) {
  const query = selectMembers(context.database, {
    q,
    status,
    today: getToday(context),
  });
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: MEMBER_ORDER,
    direction: 'asc',
    mapRow: user => serializeMember(context, user),
  });
}

export async function requireUser(database, userId) {
  return requireRecord(
    await database('users').where({ id: userId }).first(),
    'Member',
  );
}

function listPeriods(database, userId) {
  return database('membership_periods as periods')
    .leftJoin('membership_plans as plans', 'plans.id', 'periods.plan_id')
    .where({ userId })
    .orderBy('end_date', 'desc')
    .select(
      'periods.id',
      'start_date',
      'end_date',
      'payment_id',
      'name_en as plan_name_en',
      'name_fr as plan_name_fr',
    );
}

function listRecentPayments(database, userId) {
  return database('payments')
    .where({ userId })
    .orderBy('created_at', 'desc')
    .limit(RECENT_PAYMENT_COUNT)
    .select(
      'id',
      'kind',
      'status',
      'amount_minor',
      'currency',
      'receipt_number',
      'paid_at',
      'created_at',
    );
}

/** Returns a member with their history. */
export async function getMember(context, userId) {
  const { database } = context;
  const user = await requireUser(database, userId);
  const invitation = await database('member_invitations')
    .where({ userId })
    .first();
  return {
    ...serializeMember(context, user),
    invitedAt: invitation?.invitedAt ?? null,
    periods: await listPeriods(database, userId),
    payments: await listRecentPayments(database, userId),
  };
}
