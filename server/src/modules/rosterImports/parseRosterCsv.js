import { CsvError, parse } from 'csv-parse/sync';
import { maxBy } from 'lodash-es';
import { ApiError } from '../../http/ApiError.js';
import { findHeaderColumns } from './columns.js';
import { requireRowLimit } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
// The apostrophe that a spreadsheet export puts before a cell that would run as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

/** Reads the rows below the header. `columns` is null when `delimiter` yields no header. */
function readTable(text, delimiter) {
  const table = { columns: null, entries: [], recordCount: 0, isMalformed: false };

  function readRecord(cells) {
    table.recordCount += 1;
    if (cells.every((cell) => cell.trim() === '')) return;
    if (!table.columns) {
      table.columns = findHeaderColumns(cells);
      return;
    }
    const readCell = (index) => (cells[index] ?? '').replace(FORMULA_ESCAPE_PATTERN, '');
    table.entries.push({
      rowNumber: table.recordCount,
      email: readCell(table.columns.emailIndex),
      name: table.columns.nameIndexes.map(readCell).join(' '),
    });
    requireRowLimit(table.entries.length);
  }

  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
      on_record: readRecord,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    table.isMalformed = true;
  }
  return table;
}

function createMalformedError({ recordCount }) {
  const rowNumber = recordCount + 1;
  return new ApiError(400, 'import_malformed', `row ${rowNumber} has a misplaced quotation mark`, {
    params: { rowNumber },
  });
}

/** Returns `{ rowNumber, email, name }` for each row; rowNumber is the spreadsheet's own. */
export function parseRosterCsv(text) {
  const tables = [];
  for (const delimiter of DELIMITERS) {
    const table = readTable(text, delimiter);
    if (table.columns && table.isMalformed) throw createMalformedError(table);
    if (table.columns) return table.entries;
    tables.push(table);
  }

  if (tables.every(({ isMalformed }) => isMalformed)) {
    throw createMalformedError(maxBy(tables, 'recordCount'));
  }
  throw new ApiError(400, 'import_no_email_column', 'file has no header row with an Email column');
}
