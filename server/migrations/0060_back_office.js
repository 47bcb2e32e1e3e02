const CONTENT_TABLE_NAMES = [
  'projects',
  'project_updates',
  'news_items',
  'reports',
  'pages',
];

export async function up(knex) {
  await knex.raw(`
    ALTER TABLE donations ADD flag_count integer NOT NULL DEFAULT 0;
    CREATE INDEX donations_review_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL;
    CREATE INDEX donations_hidden_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL AND hidden_from_wall;
  `);
  for (const tableName of CONTENT_TABLE_NAMES) {
    await knex.raw(`
      ALTER TABLE ${tableName} ADD client_request_id text UNIQUE;
      CREATE INDEX ${tableName}_created_at_index ON ${tableName} (created_at, id);
    `);
  }
}

export async function down(knex) {
  for (const tableName of CONTENT_TABLE_NAMES) {
    await knex.raw(`
      DROP INDEX ${tableName}_created_at_index;
      ALTER TABLE ${tableName} DROP client_request_id;
    `);
  }
  await knex.raw('ALTER TABLE donations DROP flag_count');
}
