import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { fetchPage } from './pagination.js';

const BATCH_SIZE = 1000;
// Excel splits a line on the list separator of the computer's language.
const DELIMITER_BY_LANGUAGE = { en: ',', fr: ';' };

/**
 * Streams the rows of `query` as a CSV download, in ascending `orderBy` order
 * (see `fetchPage`). `columns` maps each header to a function of the row.
 *
 * Rows are read in keyset batches, so that a slow download holds no database
 * connection. Text that a spreadsheet would run as a formula gets a leading `'`.
 */
export async function sendCsvExport(
  response,
  { fileName, query, orderBy, columns, language = 'en' },
) {
  const options = {
    delimiter: DELIMITER_BY_LANGUAGE[language],
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  };
  const mapRow = row => Object.values(columns).map(getValue => getValue(row));
  const fetchBatch = cursor =>
    fetchPage(query.clone(), {
      cursor,
      limit: BATCH_SIZE,
      orderBy,
      direction: 'asc',
      mapRow,
    });

  // Read before the headers are sent, so that a failure is still an API error.
  let batch = await fetchBatch();
  async function* generateChunks() {
    yield stringify([Object.keys(columns), ...batch.items], {
      ...options,
      bom: true,
    });
    while (batch.nextCursor) {
      batch = await fetchBatch(batch.nextCursor);
      yield stringify(batch.items, options);
    }
  }

  response.attachment(fileName);
  await pipeline(generateChunks, response).catch(error => {
    // A cancelled download is not a server failure.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
