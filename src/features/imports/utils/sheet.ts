import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { cleanCell, isFilled } from './cells';
import {
  listMappedIndexes,
  matchColumns,
  type FieldDefinition,
} from './columns';
import { createIssue, type ImportIssue } from './issues';

export const MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 25_000;
/** Splitting stops here. The margin is for titles, totals and repeated headers, which are not counted as rows. */
const MAX_RECORD_COUNT = MAX_ROW_COUNT + 5_000;
const MAX_COLUMN_COUNT = 500;
const HEADER_SEARCH_RECORD_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
/** One match may be a title or a value, such as "Customer". */
const MIN_HEADER_MATCH_COUNT = 2;
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads this line as a setting and does not number it. */
const SEPARATOR_LINE = /^"?sep=([,;\t|])"?[,;\t]*\n/i;

export interface SheetRecord {
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface Sheet {
  delimiter: string;
  headerRowNumber: number;
  headings: string[];
  /** The records below the header, without the blank ones. */
  records: SheetRecord[];
}

interface HeaderCandidate {
  delimiter: string;
  record: SheetRecord;
  matchCount: number;
  filledCount: number;
  /** How many records have as many cells as this one. */
  alignedCount: number;
}

/** Papa recognizes a quote only directly after the delimiter, so it would split the second cell of a, "b, c". */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\\n]|$))`,
    'g',
  );
  return text.includes(' "') ? text.replace(quotedCell, '$1$2') : text;
}

/** Returns up to maxCount records that are not blank. */
function splitRecords(
  text: string,
  delimiter: string,
  maxCount: number,
): SheetRecord[] {
  const records: SheetRecord[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (cells.some(isFilled)) {
        records.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      }
      if (records.length === maxCount) {
        parser.abort();
      }
    },
  });
  return records;
}

function listHeaderCandidates(
  text: string,
  delimiter: string,
  fields: readonly FieldDefinition[],
): HeaderCandidate[] {
  const records = splitRecords(
    text.slice(0, HEADER_SEARCH_LENGTH),
    delimiter,
    HEADER_SEARCH_RECORD_COUNT,
  );
  return records.map(record => {
    const cells = record.cells.slice(0, MAX_COLUMN_COUNT);
    const matchCount = listMappedIndexes(
      matchColumns(cells, fields),
      fields,
    ).length;
    return {
      delimiter,
      record,
      matchCount: matchCount < MIN_HEADER_MATCH_COUNT ? 0 : matchCount,
      filledCount: cells.filter(isFilled).length,
      alignedCount: records.filter(
        other => other.cells.length === record.cells.length,
      ).length,
    };
  });
}

/** Returns the delimiter and the record that match the most aliases; with no match, the first of the widest records. */
function findHeader(
  text: string,
  delimiters: string[],
  fields: readonly FieldDefinition[],
): HeaderCandidate | undefined {
  return delimiters
    .flatMap(delimiter => listHeaderCandidates(text, delimiter, fields))
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount ||
        second.filledCount - first.filledCount ||
        first.record.rowNumber - second.record.rowNumber ||
        second.alignedCount - first.alignedCount,
    )[0];
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

function splitSheet(
  fileText: string,
  fields: readonly FieldDefinition[],
): Sheet | ImportIssue {
  const declaredDelimiter = SEPARATOR_LINE.exec(fileText)?.[1];
  const text = fileText.replace(SEPARATOR_LINE, '');
  const header = findHeader(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
    fields,
  );
  if (!header) {
    return createIssue('no_rows');
  }
  const {
    delimiter,
    record: { rowNumber, cells },
  } = header;
  if (cells.slice(MAX_COLUMN_COUNT).some(isFilled)) {
    return createIssue('too_many_columns', rowNumber);
  }
  const records = splitRecords(text, delimiter, MAX_RECORD_COUNT);
  if (records.length === MAX_RECORD_COUNT) {
    return createIssue('too_many_rows');
  }
  // An unclosed quote absorbs the following rows, so no later row number can be trusted.
  const malformedRecord = records.find(record => record.hasQuoteError);
  if (malformedRecord) {
    return createIssue('unclosed_quote', malformedRecord.rowNumber);
  }
  return {
    delimiter,
    headerRowNumber: rowNumber,
    headings: cells.map(cleanCell),
    records: records.filter(record => record.rowNumber > rowNumber),
  };
}

/** Splits a CSV file into its header and records, or returns the reason why it is unreadable. */
export function readSheet(
  bytes: Uint8Array,
  fields: readonly FieldDefinition[],
): Sheet | ImportIssue {
  if (bytes.length > MAX_BYTE_COUNT) {
    return createIssue('file_too_large');
  }
  const text = decodeText(bytes);
  return text === null
    ? createIssue('invalid_encoding')
    : splitSheet(text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n'), fields);
}
