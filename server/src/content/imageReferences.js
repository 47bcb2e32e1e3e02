/** Returns the ids of the images that content uses, drafts included. */
export async function listContentImageIds(database) {
  const { rows } = await database.raw(`
    SELECT CAST(cover_id AS text) AS id FROM projects
    UNION SELECT CAST(image_id AS text) FROM news_items
    UNION SELECT CAST(unnest(image_ids) AS text) FROM project_updates
    UNION SELECT (regexp_matches(body, '/media/images/([0-9a-f-]{36})/', 'g'))[1]
    FROM (
      SELECT body FROM projects
      UNION ALL SELECT body FROM news_items
      UNION ALL SELECT body FROM pages
    ) rich_texts`);
  return rows.map(({ id }) => id).filter(Boolean);
}
