import { cleanCell, isFilled, normalizeLabel } from './cells';
import type { IssueCode } from './issues';
import type { Sheet, SheetRecord } from './sheet';

const TOTAL_LABEL =
  /^((grand|sub|sous)[ -]?)?(totals?|totales|totaux|sum|summe|gesamt)( g[eé]n[eé]ral| for .*)?\s*(:.*|\(\d+\))?$/i;
const MAX_FOOTER_ROW_COUNT = 5;
const ROW_COUNT = /^\d{1,5}$/;
const FOOTER_TEXT =
  /\d:\d\d|\d[-/.]\d\d?[-/.]\d\d|^(generated|exported|printed|page \d|end of)/i;

/** Tells the records of a sheet from its repeated headers, totals and footers, and finds shifted cells. */
export class SheetStructure {
  private readonly headingLabels: string[];
  private readonly namedColumnCount: number;
  private readonly firstFooterRowNumber: number;
  /** The number of cells that a record may have. */
  private readonly maxCellCount: number;

  /** textIndexes are the mapped columns that do not hold numbers. */
  constructor(
    private readonly sheet: Sheet,
    private readonly mappedIndexes: readonly number[],
    private readonly textIndexes: readonly number[],
  ) {
    this.headingLabels = sheet.headings.map(normalizeLabel);
    this.namedColumnCount =
      Math.max(
        sheet.headings.map(isFilled).lastIndexOf(true),
        ...mappedIndexes,
      ) + 1;
    this.firstFooterRowNumber = this.findFirstFooterRowNumber();
    this.maxCellCount =
      sheet.headings.length + (this.hasTrailingDelimiters() ? 1 : 0);
  }

  /** Returns why record holds no data, or undefined if it does. */
  findSkipReason(record: SheetRecord): IssueCode | undefined {
    if (this.isHeader(record)) {
      const isSameOrder = record.cells.every(
        (cell, index) =>
          normalizeLabel(cell) === (this.headingLabels[index] ?? ''),
      );
      return isSameOrder ? 'repeated_header' : 'changed_header';
    }
    if (this.isTotal(record)) {
      return 'total_row';
    }
    return record.rowNumber >= this.firstFooterRowNumber
      ? 'footer_row'
      : undefined;
  }

  /** Returns why the cells of record may be under the wrong headings. */
  findAlignmentError({ cells }: SheetRecord): IssueCode | undefined {
    if (
      cells.length > this.maxCellCount ||
      cells.slice(this.namedColumnCount).some(isFilled)
    ) {
      return 'too_many_cells';
    }
    return this.mappedIndexes.some(index => index >= cells.length)
      ? 'too_few_cells'
      : undefined;
  }

  private isHeader({ cells }: SheetRecord): boolean {
    const filledCells = cells.filter(isFilled);
    return (
      filledCells.length > 1 &&
      filledCells.every(cell => {
        const label = normalizeLabel(cell);
        return label !== '' && this.headingLabels.includes(label);
      })
    );
  }

  /** A total has a label and numbers. Any other text, such as a phone, makes it a record whose name is "Total". */
  private isTotal({ cells }: SheetRecord): boolean {
    const labelIndex = cells.findIndex(isFilled);
    return (
      TOTAL_LABEL.test(cells[labelIndex].trim()) &&
      this.textIndexes.every(index => {
        const text = cleanCell(cells[index] ?? '');
        return index === labelIndex || text === '' || ROW_COUNT.test(text);
      })
    );
  }

  /** Footers are among the single-cell records at the end. The first is set apart by position or by its text. */
  private findFirstFooterRowNumber(): number {
    const { records, headings } = this.sheet;
    const minIndex = Math.max(1, records.length - MAX_FOOTER_ROW_COUNT);
    let firstRowNumber = Infinity;
    for (
      let index = records.length - 1;
      index >= minIndex && this.namedColumnCount > 1;
      index--
    ) {
      const { cells, rowNumber } = records[index];
      if (cells.filter(isFilled).length > 1) {
        break;
      }
      const cellIndex = cells.findIndex(isFilled);
      const followsBlankRow = rowNumber - records[index - 1].rowNumber > 1;
      if (
        followsBlankRow ||
        cells.length < headings.length ||
        !this.textIndexes.includes(cellIndex) ||
        FOOTER_TEXT.test(cells[cellIndex].trim())
      ) {
        firstRowNumber = rowNumber;
      }
    }
    return firstRowNumber;
  }

  /** Some exporters end every record with a delimiter, but not the header. One record is no evidence of that. */
  private hasTrailingDelimiters(): boolean {
    const { records, headings } = this.sheet;
    const bodyRecords = records.filter(
      record => record.rowNumber < this.firstFooterRowNumber,
    );
    return (
      bodyRecords.length > 1 &&
      bodyRecords.every(
        ({ cells }) =>
          cells.length === headings.length + 1 &&
          !isFilled(cells[headings.length]),
      )
    );
  }
}
