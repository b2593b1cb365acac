import type { core } from 'zod';
import type { ImportField } from './columns';
import { createIssue, type ImportIssue, type IssueCode } from './issues';
import type { RecordReader } from './RecordReader';
import type { RowIdentity, TableDefinition } from './tableDefinition';

const FORMAT_ERROR_CODES: Partial<Record<ImportField, IssueCode>> = {
  phone: 'invalid_phone',
  email: 'invalid_email',
};

interface IndexedRow {
  name: string;
  /** Undefined for a row that is already in the app. */
  rowNumber?: number;
}

/** Validates records, and sorts them into new rows and errors. */
export class RowCollector<Row extends RowIdentity> {
  readonly rows: Row[] = [];
  readonly rowNumbers: number[] = [];
  readonly errors: ImportIssue[] = [];
  readonly warnings: ImportIssue[] = [];
  private readonly rowsByKey = new Map<string, IndexedRow>();

  constructor(private readonly table: TableDefinition<Row>) {}

  addExistingRow(row: RowIdentity): void {
    this.indexRow(this.table.buildIdentityKeys(row).indexKeys, {
      name: row.name,
    });
  }

  addRecord(reader: RecordReader, rowNumber: number): void {
    const values = this.table.readRow(reader);
    const addName = (issue: ImportIssue) => ({
      ...issue,
      recordName: values.name ?? undefined,
    });
    const { data: row, error } = this.table.schema.safeParse(values, {
      reportInput: true,
    });
    if (error) {
      this.addSchemaError(reader, error.issues[0]);
    }
    const rowError =
      reader.error ?? (row && this.addUniqueRow(row, rowNumber, reader));
    if (rowError) {
      this.errors.push(addName(rowError));
    } else {
      this.warnings.push(...reader.warnings.map(addName));
    }
  }

  /** Adds row, or returns its error if it is a duplicate. */
  private addUniqueRow(
    row: Row,
    rowNumber: number,
    reader: RecordReader,
  ): ImportIssue | undefined {
    const keys = this.table.buildIdentityKeys(row);
    const original = this.findRow(keys.duplicateKeys);
    if (original) {
      const code =
        original.rowNumber === undefined
          ? 'existing_record'
          : this.table.duplicateCode;
      return createIssue(code, rowNumber, {
        value: original.name,
        otherRowNumber: original.rowNumber,
      });
    }
    const similarRow = this.findRow(keys.similarityKeys);
    if (similarRow) {
      reader.addWarning(
        similarRow.name === row.name ? 'additional_site' : 'shared_contact',
        undefined,
        similarRow.name,
      );
    }
    this.indexRow(keys.indexKeys, { name: row.name, rowNumber });
    this.rows.push(row);
    this.rowNumbers.push(rowNumber);
    return undefined;
  }

  private addSchemaError(reader: RecordReader, issue: core.$ZodIssue): void {
    const field = issue.path[0] as ImportField;
    const isNumber = this.table.fields.some(
      definition => definition.field === field && definition.kind === 'number',
    );
    if (isNumber) {
      reader.addError('number_too_large', field);
    } else {
      const code =
        issue.code === 'too_big'
          ? 'text_too_long'
          : (FORMAT_ERROR_CODES[field] ?? 'invalid_value');
      reader.addError(code, field, String(issue.input));
    }
  }

  private findRow(keys: string[]): IndexedRow | undefined {
    return keys.map(key => this.rowsByKey.get(key)).find(Boolean);
  }

  private indexRow(keys: string[], row: IndexedRow): void {
    keys.forEach(key => this.rowsByKey.set(key, row));
  }
}
