import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '../config.js';
import { CommandError, runCommand } from '../lib/command.js';
import { createDatabase } from '../lib/database.js';
import { ApiError } from '../lib/errors.js';
import { UNDEFINED_TABLE } from '../lib/migrations.js';
import { createStaffUser } from '../staff/staffUsers.js';

const USAGE =
  'Usage: npm run staff:create -- --email ADDRESS --role admin|editor [--name NAME]';

function parseOptions() {
  try {
    return parseArgs({
      options: {
        email: { type: 'string' },
        role: { type: 'string' },
        name: { type: 'string' },
      },
    }).values;
  } catch (error) {
    throw new CommandError(`${error.message}\n${USAGE}`);
  }
}

/** Reads one line. Without an `output`, readline does not echo it on a terminal. */
async function readPassword() {
  const { stdin, stderr } = process;
  if (stdin.isTTY) {
    stderr.write('Password (hidden):\n');
  }
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  for await (const line of lines) {
    lines.close();
    return line;
  }
  throw new CommandError('Standard input must hold the password');
}

await runCommand(async () => {
  const { email, role, name: fullName } = parseOptions();
  if (!email || !['admin', 'editor'].includes(role)) {
    throw new CommandError(USAGE);
  }
  const database = createDatabase(loadDatabaseUrl(process.env));
  try {
    const staffUser = await createStaffUser(database, {
      email,
      role,
      fullName,
      password: await readPassword(),
    });
    process.stdout.write(`Created ${role} ${staffUser.email}\n`);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      throw new CommandError(
        'The database has no tables. Run `npm run migrate` first.',
      );
    }
    throw error instanceof ApiError ? new CommandError(error.message) : error;
  } finally {
    await database.destroy();
  }
});
