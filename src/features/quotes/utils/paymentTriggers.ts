import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Option } from '../../../shared/hooks';
import { zStage, type Stage } from '../../../types';

/** A form's value for when a payment is due. The API writes acceptance as a null stage. */
export const paymentTriggerSchema = z.enum(['acceptance', ...zStage.options]);

export type PaymentTrigger = z.output<typeof paymentTriggerSchema>;

export function getPaymentTrigger(
  stage: Stage | null | undefined,
): PaymentTrigger {
  return stage ?? 'acceptance';
}

export function getTriggerStage(trigger: PaymentTrigger): Stage | null {
  return trigger === 'acceptance' ? null : trigger;
}

export function listTriggerOptions(t: TFunction): Option<PaymentTrigger>[] {
  return paymentTriggerSchema.options.map(value => ({
    value,
    label: t(`quotes.triggers.${value}`),
  }));
}
