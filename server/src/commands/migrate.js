import { loadDatabaseUrl } from '../config.js';
import { runCommand } from '../lib/command.js';
import { migrateDatabase } from '../lib/migrations.js';

await runCommand(async () => {
  const fileNames = await migrateDatabase(loadDatabaseUrl(process.env));
  process.stdout.write(
    fileNames.length > 0
      ? `Applied ${fileNames.join(', ')}\n`
      : 'The database is up to date\n',
  );
});
