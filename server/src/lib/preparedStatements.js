/**
 * A query modifier that makes each connection parse and plan the query once.
 * `name` must always name the same SQL text. The query must list its columns:
 * PostgreSQL refuses a prepared `*` after a migration adds a column.
 */
export function prepareStatement(query, name) {
  query.options({ name });
}
