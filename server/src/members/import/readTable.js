import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { countKnownHeaders, mapColumns } from './columns.js';
import { ImportFileError } from './problems.js';

const MAX_ROW_COUNT = 100_000;
// The rows of a worksheet, which a spreadsheet may save in full though empty.
const MAX_LINE_COUNT = 2 ** 20;
const MAX_COLUMN_COUNT = 500;
const MAX_HEADER_LINE = 30;
const MIN_KNOWN_HEADER_COUNT = 2;
const CHUNK_SIZE = 16 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

/** Yields to the event loop between chunks, so that other requests are served. */
async function* splitBytes(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_SIZE);
  }
}

/**
 * A spreadsheet that expects another delimiter loads each line into one cell,
 * and quotes some of those cells when it saves them.
 */
function splitSingleCell(cells, delimiter) {
  if (cells.length > 1 || !cells[0].includes(delimiter)) {
    return cells;
  }
  const records = parseSync(cells[0], {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  return records.length === 1 ? records[0] : cells;
}

/** Yields `{ line, cells }`, where `line` is the row number that a spreadsheet shows. */
async function* readRecords(bytes, options) {
  const parser = parse({
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ignore_last_delimiters: MAX_COLUMN_COUNT,
    max_record_size: 4 * CHUNK_SIZE,
    ...options,
  });
  let line = 0;
  try {
    for await (const cells of Readable.from(splitBytes(bytes)).pipe(parser)) {
      line += 1;
      yield { line, cells: splitSingleCell(cells, options.delimiter) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const failedLine = error.records + 1;
    throw new ImportFileError(
      'malformed_csv',
      `Line ${failedLine} has an unbalanced quote or is too long (${error.code})`,
      { line: failedLine },
    );
  }
}

/** Finds the line and the delimiter that give the most known headers. */
async function findHeader(bytes) {
  const firstBytes = bytes.subarray(0, CHUNK_SIZE);
  let bestHeader = { knownCount: 0 };
  for (const delimiter of DELIMITERS) {
    const options = {
      delimiter,
      to: MAX_HEADER_LINE,
      skip_records_with_error: true,
    };
    for await (const record of readRecords(firstBytes, options)) {
      const knownCount = countKnownHeaders(record.cells);
      if (knownCount > bestHeader.knownCount) {
        bestHeader = { ...record, delimiter, knownCount };
      }
    }
  }
  if (bestHeader.knownCount < MIN_KNOWN_HEADER_COUNT) {
    throw new ImportFileError(
      'missing_header',
      `No header row, such as full_name,email,end_date, is in the first ${MAX_HEADER_LINE} lines`,
    );
  }
  return bestHeader;
}

/** Yields the records below `header` that are neither empty nor a repeat of it. */
async function* readDataRecords(bytes, header) {
  const headerText = header.cells.join('');
  let rowCount = 0;
  for await (const record of readRecords(bytes, {
    delimiter: header.delimiter,
  })) {
    const text = record.cells.join('');
    if (record.line > header.line && text.trim() && text !== headerText) {
      rowCount += 1;
      yield record;
    }
    if (rowCount > MAX_ROW_COUNT || record.line > MAX_LINE_COUNT) {
      throw new ImportFileError(
        'too_many_rows',
        `file must have at most ${MAX_ROW_COUNT} rows`,
      );
    }
  }
  if (rowCount === 0) {
    throw new ImportFileError(
      'no_rows',
      `file has no row below the header on line ${header.line}`,
    );
  }
}

/** Opens a CSV file as `{ columns, iterateRecords }`. Each iteration parses `bytes` again. */
export async function readTable(bytes) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportFileError(
      'not_utf8_text',
      'file is not UTF-8 text, or holds NUL bytes: in the spreadsheet, save it as "CSV UTF-8"',
    );
  }
  const header = await findHeader(bytes);
  return {
    columns: mapColumns(header),
    iterateRecords: () => readDataRecords(bytes, header),
  };
}
