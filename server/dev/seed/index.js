import { seedDonations } from './donations.js';
import { seedExpenses } from './expenses.js';
import { seedMessages } from './messages.js';
import { seedProjects } from './projects.js';
import { seedPublications } from './publications.js';
import { seedSettings, seedStaffUsers, STAFF_LOGINS } from './staff.js';
import { seedUsers, USER_LOGINS } from './users.js';

/** Each login is `{ email, password, description }`. */
export const TEST_LOGINS = [...USER_LOGINS, ...STAFF_LOGINS];

async function seedContent(context) {
  await seedSettings(context);
  await seedProjects(context);
  await seedPublications(context);
  await seedUsers(context);
  await seedDonations(context);
  await seedExpenses(context);
  await seedMessages(context);
}

async function seedMissingData(context, { withContent }) {
  const { database } = context;
  if (!(await database('staff_users').first())) {
    await seedStaffUsers(context);
  }
  const hasContent =
    (await database('projects').first()) || (await database('users').first());
  if (withContent && !hasContent) {
    await seedContent(context);
  }
}

/**
 * Adds the staff logins, and the sample content, to a database that has none.
 * It is one transaction, so an interrupted seed runs again at the next start.
 */
export function seedDatabase(context, options) {
  return context.database.transaction(transaction =>
    seedMissingData({ ...context, database: transaction }, options),
  );
}
