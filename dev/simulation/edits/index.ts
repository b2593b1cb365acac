import type { Edit } from '../../../src/services/sync';
import { isEmptyUpdate } from '../../../src/services/sync/changeBuilders';
import { ACCOUNTING_EDITS } from './accounting';
import { NoCandidateError, type EditContext } from './EditContext';
import { FIELD_WORK_EDITS } from './fieldWork';
import { INVENTORY_EDITS } from './inventory';
import { PEOPLE_EDITS } from './people';
import { PHOTO_EDITS } from './photos';
import { PROJECT_EDITS } from './projects';
import { SALES_EDITS } from './sales';

const EDIT_TYPES = [
  ...SALES_EDITS,
  ...PROJECT_EDITS,
  ...FIELD_WORK_EDITS,
  ...PHOTO_EDITS,
  ...INVENTORY_EDITS,
  ...ACCOUNTING_EDITS,
  ...PEOPLE_EDITS,
];

/** Builds an edit for the role that the device last pulled, which may be out of date. */
export async function buildRandomEdit(context: EditContext): Promise<Edit> {
  const { role } = await context.pickRow(
    'users',
    user => user.id === context.userId,
  );
  const { buildEdit } = context.random.pickByWeight(
    EDIT_TYPES.filter(({ roles }) => role === 'admin' || roles.includes(role)),
  );
  const result = await buildEdit(context);
  const edit = 'changes' in result ? result : { changes: [result] };
  const changes = edit.changes.filter(change => !isEmptyUpdate(change));
  if (changes.length === 0) {
    throw new NoCandidateError();
  }
  return { ...edit, changes };
}
