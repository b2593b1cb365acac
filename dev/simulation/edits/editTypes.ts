import {
  buildDelete,
  buildUpdate,
  type ChangeDraft,
  type Edit,
} from '../../../src/services/sync';
import type { FieldName, Role, TableName } from '../../../src/types';
import {
  createUniqueText,
  type EditContext,
  type RowPredicate,
} from './EditContext';

/** Rejects with NoCandidateError if the device shows no suitable row. */
export type EditBuilder = (context: EditContext) => Promise<ChangeDraft | Edit>;

export interface EditType {
  /** The roles that make this edit, besides admin. */
  roles: readonly Role[];
  /** Its frequency relative to the other edits of a role. */
  weight: number;
  buildEdit: EditBuilder;
}

export function defineEdit(
  roles: readonly Role[],
  weight: number,
  buildEdit: EditBuilder,
): EditType {
  return { roles, weight, buildEdit };
}

export function createTextUpdater<Table extends TableName>(
  table: Table,
  fields: FieldName<Table>[],
  predicate?: RowPredicate<Table>,
): EditBuilder {
  return async context =>
    buildUpdate<TableName>(table, await context.pickRow(table, predicate), {
      [context.random.pickItem(fields)]: createUniqueText(),
    });
}

export function createRowDeleter<Table extends TableName>(
  table: Table,
  predicate?: RowPredicate<Table>,
): EditBuilder {
  return async context =>
    buildDelete(table, await context.pickRow(table, predicate));
}

export function isDraft(row: { status: string }): boolean {
  return row.status === 'draft';
}
