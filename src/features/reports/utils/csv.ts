import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Big, { type BigSource } from 'big.js';
import Papa from 'papaparse';
import { roundMoney } from '../../../domain/decimals';

/** A month's value is any of its dates. A percent's value is 19.6 for 19.6%. */
export type CellKind = 'text' | 'month' | 'amount' | 'number' | 'percent';

export type CellValue = BigSource | null | undefined;

export interface Column<Line> {
  label: string;
  kind: CellKind;
  getValue(line: Line): CellValue;
}

const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell that starts with one of these characters. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Papa's escapeFormulae is not used, because it would also escape a negative decimal string. */
export function encodeCell(kind: CellKind, value: CellValue): string {
  if (value === null || value === undefined) {
    return '';
  }
  switch (kind) {
    case 'text':
      return String(value).replace(FORMULA_PREFIX, "'$&");
    case 'month':
      return String(value).slice(0, 7);
    case 'amount':
      return roundMoney(value);
    default:
      return Big(value).toFixed();
  }
}

export function encodeLabel({
  label,
  kind,
}: Pick<Column<never>, 'label' | 'kind'>): string {
  return encodeCell('text', kind === 'percent' ? `${label} (%)` : label);
}

/** Returns the header row, then one row of cells per line. */
export function encodeTable<Line>(
  columns: readonly Column<Line>[],
  lines: readonly Line[],
): string[][] {
  return [columns.map(encodeLabel)].concat(
    lines.map(line =>
      columns.map(column => encodeCell(column.kind, column.getValue(line))),
    ),
  );
}

/** Returns rows of encoded cells as a UTF-8 file with a byte-order mark. */
export function encodeCsv(rows: string[][]): Uint8Array {
  return utf8fromStringLoose(`${BYTE_ORDER_MARK}${Papa.unparse(rows)}\r\n`);
}
