export type { RowQuery } from '../store/LiveQuery';
export type { ChangeDraft } from '../store/queueSlice';
export {
  buildDelete,
  buildInsert,
  buildNaturalId,
  buildUpdate,
  createId,
} from './changeBuilders';
export type { Edit } from './SyncClient';
