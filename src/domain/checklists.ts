import Big from 'big.js';
import type { ChecklistItem, Photo } from '../types';

export const CHECKED_ANSWER = 'true';

type AnswerState = Pick<
  ChecklistItem,
  'kind' | 'required' | 'answer' | 'skip_reason'
>;

export function isAnsweredOrSkipped(item: AnswerState): boolean {
  return item.answer !== null || item.skip_reason !== null;
}

export function isFailedItem(item: AnswerState): boolean {
  return item.kind === 'pass_fail' && item.answer === 'fail';
}

export function blocksCompletion(item: AnswerState): boolean {
  return isFailedItem(item) || (item.required && !isAnsweredOrSkipped(item));
}

export function isOutOfRange(item: ChecklistItem): boolean {
  if (item.kind !== 'number' || item.answer === null) {
    return false;
  }
  const value = Big(item.answer);
  return (
    (item.min_value !== null && value.lt(item.min_value)) ||
    (item.max_value !== null && value.gt(item.max_value))
  );
}

/** Returns item as the server answers it once itemPhotos, which may still be queued, have synced. */
export function applyPhotoAnswer(
  item: ChecklistItem,
  itemPhotos: readonly Photo[],
): ChecklistItem {
  if (item.kind !== 'photo' || item.answer || itemPhotos.length === 0) {
    return item;
  }
  const [photo] = itemPhotos;
  return {
    ...item,
    answer: photo.id,
    answered_by: photo.user_id,
    skip_reason: null,
  };
}
