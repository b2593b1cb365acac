import { useTranslation } from 'react-i18next';
import {
  DateField,
  NumberField,
  SegmentField,
} from '../../../shared/components';
import { useEnumOptions, type AppForm } from '../../../shared/hooks';
import type { Transaction } from '../utils/transactions';

type TransactionValues = Pick<Transaction, 'amount' | 'date' | 'method'>;

interface TransactionFieldsProps<Values extends TransactionValues> {
  form: AppForm<Values>;
}

/** The amount, date and method of a payment or a refund. */
export function TransactionFields<Values extends TransactionValues>({
  form,
}: TransactionFieldsProps<Values>) {
  const { t } = useTranslation();
  // AppForm is invariant in its values, so a larger form needs a cast.
  const { control } = form as unknown as AppForm<TransactionValues>;
  return (
    <>
      <NumberField
        control={control}
        name="amount"
        kind="money"
        label={t('fields.amount')}
      />
      <DateField control={control} name="date" label={t('fields.date')} />
      <SegmentField
        control={control}
        name="method"
        label={t('fields.method')}
        options={useEnumOptions('PaymentMethod')}
      />
    </>
  );
}
