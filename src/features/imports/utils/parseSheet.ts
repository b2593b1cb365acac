import { cleanCell, isFilled } from './cells';
import {
  runSynchronously,
  visitInChunks,
  type ChunkedTask,
} from './chunkedTasks';
import { listMappedIndexes, matchColumns, type ColumnMapping } from './columns';
import { createIssue, type ImportIssue } from './issues';
import { isExportHeader } from './locales';
import { SeparatorEvidence } from './numbers';
import { RecordReader, type ReadSettings } from './RecordReader';
import { RowCollector } from './RowCollector';
import {
  MAX_ROW_COUNT,
  readSheet,
  type Sheet,
  type SheetRecord,
} from './sheet';
import { SheetStructure } from './structure';
import type { RowIdentity, TableDefinition } from './tableDefinition';

export interface ParseOptions extends Partial<ReadSettings> {
  /** The rows that are already in the app. A record that repeats one is an error. */
  existingRows?: readonly RowIdentity[];
}

/** Unless the file is refused, every filled row below the header is in one of rows, errors and skippedRows. */
export interface ParseResult<Row> {
  rows: Row[];
  /** The spreadsheet row of each of rows. */
  rowNumbers: number[];
  /** One per invalid or duplicate row, or the one reason why the file is refused. */
  errors: ImportIssue[];
  /** What was adjusted or left out in rows. */
  warnings: ImportIssue[];
  /** Repeated headers, totals and footers. */
  skippedRows: ImportIssue[];
  isRefused: boolean;
  /** A number that the file gives no means to read. The option decimalSeparator decides it. */
  ambiguousNumber?: string;
}

function refuseFile(error: ImportIssue): ParseResult<never> {
  return {
    rows: [],
    rowNumbers: [],
    errors: [error],
    warnings: [],
    skippedRows: [],
    isRefused: true,
  };
}

/** Returns why no row can be read with mapping: a required column is missing, or a heading is repeated. */
export function findMappingError(
  sheet: Sheet,
  table: TableDefinition<RowIdentity>,
  mapping: ColumnMapping,
): ImportIssue | undefined {
  const missingColumn = table.requiredColumns.find(
    ({ fields }) => !fields.some(field => mapping[field]?.length),
  );
  if (missingColumn) {
    return createIssue(missingColumn.code, sheet.headerRowNumber);
  }
  for (const { field, kind } of table.fields) {
    const indexes = mapping[field] ?? [];
    if (kind !== 'multiColumn' && indexes.length > 1) {
      return createIssue('duplicate_column', sheet.headerRowNumber, {
        column: sheet.headings[indexes[0]],
      });
    }
  }
  return undefined;
}

function* separateRecords(
  sheet: Sheet,
  structure: SheetStructure,
): ChunkedTask<{ records: SheetRecord[]; skippedRows: ImportIssue[] }> {
  const records: SheetRecord[] = [];
  const skippedRows: ImportIssue[] = [];
  yield* visitInChunks(sheet.records, record => {
    const code = structure.findSkipReason(record);
    if (code) {
      skippedRows.push({
        ...createIssue(code, record.rowNumber),
        recordName: record.cells.find(isFilled),
      });
    } else {
      records.push(record);
    }
  });
  return { records, skippedRows };
}

function* collectEvidence(
  sheet: Sheet,
  records: SheetRecord[],
  numberIndexes: number[],
): ChunkedTask<SeparatorEvidence> {
  const evidence = new SeparatorEvidence();
  // The app exports a decimal point in every language.
  if (sheet.delimiter === ',' && isExportHeader(sheet.headings)) {
    evidence.addSeparator('.');
  }
  yield* visitInChunks(records, ({ cells }) =>
    numberIndexes.forEach(index => evidence.addText(cleanCell(cells[index]))),
  );
  return evidence;
}

export function* parseSheet<Row extends RowIdentity>(
  sheet: Sheet,
  table: TableDefinition<Row>,
  {
    existingRows = [],
    mapping = matchColumns(sheet.headings, table.fields),
    ...options
  }: ParseOptions,
): ChunkedTask<ParseResult<Row>> {
  const mappingError = findMappingError(sheet, table, mapping);
  if (mappingError) {
    return refuseFile(mappingError);
  }
  const numberIndexes = listMappedIndexes(
    mapping,
    table.fields.filter(({ kind }) => kind === 'number'),
  );
  const textIndexes = listMappedIndexes(
    mapping,
    table.fields.filter(({ kind }) => kind !== 'number'),
  );
  const structure = new SheetStructure(
    sheet,
    [...numberIndexes, ...textIndexes],
    textIndexes,
  );
  const { records, skippedRows } = yield* separateRecords(sheet, structure);
  const changedHeader = skippedRows.find(
    ({ code }) => code === 'changed_header',
  );
  if (changedHeader) {
    return refuseFile(changedHeader);
  }
  if (records.length === 0 || records.length > MAX_ROW_COUNT) {
    return refuseFile(
      createIssue(records.length === 0 ? 'no_rows' : 'too_many_rows'),
    );
  }

  const alignedRecords = records.filter(
    record => !structure.findAlignmentError(record),
  );
  const evidence = yield* collectEvidence(sheet, alignedRecords, numberIndexes);
  const settings: ReadSettings = {
    customerType: 'customer',
    timeZone: 'UTC',
    defaultArchiveDate: '1970-01-01',
    ...options,
    mapping,
    decimalSeparator: evidence.getSeparator() ?? options.decimalSeparator,
  };
  const collector = new RowCollector(table);
  yield* visitInChunks(existingRows, row => collector.addExistingRow(row));
  yield* visitInChunks(records, record => {
    const reader = new RecordReader(sheet, record, settings);
    const alignmentError = structure.findAlignmentError(record);
    if (alignmentError) {
      reader.addError(alignmentError);
    }
    collector.addRecord(reader, record.rowNumber);
  });
  const { rows, rowNumbers, errors, warnings } = collector;
  const ambiguousNumber = evidence.getSeparator()
    ? undefined
    : evidence.ambiguousText;
  return {
    rows,
    rowNumbers,
    errors,
    warnings,
    skippedRows,
    isRefused: false,
    ambiguousNumber,
  };
}

export function parseFile<Row extends RowIdentity>(
  bytes: Uint8Array,
  table: TableDefinition<Row>,
  options: ParseOptions,
): ParseResult<Row> {
  const sheet = readSheet(bytes, table.fields);
  return 'code' in sheet
    ? refuseFile(sheet)
    : runSynchronously(parseSheet(sheet, table, options));
}
