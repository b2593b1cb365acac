import type { ZodType } from 'zod';
import type { FieldDefinition, ImportField } from './columns';
import type { IssueCode } from './issues';
import type { RecordReader } from './RecordReader';

/** The fields that identify a customer or an item, in a file or in the app. */
export interface RowIdentity {
  name: string;
  sku?: string;
  phone?: string | null;
  email?: string | null;
  site_address?: string | null;
}

export interface IdentityKeys {
  /** The keys under which a row is indexed. */
  indexKeys: string[];
  /** A row is a duplicate if another is indexed under one of these. */
  duplicateKeys: string[];
  /** A row gets a warning if another is indexed under one of these. */
  similarityKeys: string[];
}

/** What the importer needs to know about one table. */
export interface TableDefinition<Row extends RowIdentity> {
  fields: readonly FieldDefinition[];
  /** The file is refused with code unless one of fields has a column. */
  requiredColumns: readonly { fields: ImportField[]; code: IssueCode }[];
  schema: ZodType<Row>;
  readRow(
    reader: RecordReader,
  ): Record<keyof Row, unknown> & { name: string | null };
  buildIdentityKeys(row: RowIdentity): IdentityKeys;
  /** The error of a row that repeats an earlier row of the file. */
  duplicateCode: IssueCode;
}
