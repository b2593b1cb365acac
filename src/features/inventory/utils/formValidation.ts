import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  zId,
  zPositiveQuantity,
  zQuantity,
  type ErrorCode,
} from '../../../types';

/** Refinements also run when a field fails its own pattern, so they check qty before they compute with it. */
export function isValidQuantity(qty: string | null): qty is string {
  return zQuantity.safeParse(qty).success;
}

export function isPositiveQuantity(qty: string | null): qty is string {
  return zPositiveQuantity.safeParse(qty).success;
}

/** A form with one optional quantity per item. */
const quantityLinesSchema = z.object({
  lines: z.array(z.object({ item_id: zId, qty: zQuantity.nullable() })),
});

export type QuantityLines = z.output<typeof quantityLinesSchema>;

export function listEnteredLines({
  lines,
}: QuantityLines): { item_id: string; qty: string }[] {
  return lines.flatMap(({ item_id, qty }) =>
    isPositiveQuantity(qty) ? { item_id, qty } : [],
  );
}

/** Requires at least one quantity, and shows the message that findLineError returns at its line. */
export function buildQuantityLinesSchema(
  t: TFunction,
  findLineError: (itemId: string, qty: string) => ErrorCode | undefined,
) {
  return quantityLinesSchema.superRefine((values, context) => {
    if (listEnteredLines(values).length === 0) {
      context.addIssue({
        code: 'custom',
        path: ['lines'],
        message: t('inventory.quantityRequired'),
      });
    }
    values.lines.forEach(({ item_id, qty }, index) => {
      const errorCode = isPositiveQuantity(qty) && findLineError(item_id, qty);
      if (errorCode) {
        context.addIssue({
          code: 'custom',
          path: ['lines', index, 'qty'],
          message: t(`errors.${errorCode}`),
        });
      }
    });
  });
}
