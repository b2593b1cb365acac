import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { splitSubtotal } from '../../../domain/quotes';
import {
  AppText,
  IconButton,
  ListRow,
  RowGroup,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Instalment } from '../../../types';
import { getPaymentTrigger } from '../utils/paymentTriggers';

interface ScheduleRowsProps {
  subtotal: string;
  schedule: readonly Instalment[];
  onEdit?(index: number): void;
}

/** Each payment of a schedule, with its amount before tax. */
export function ScheduleRows({
  subtotal,
  schedule,
  onEdit,
}: ScheduleRowsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  return (
    <RowGroup>
      {splitSubtotal(subtotal, schedule).map(
        ({ label, stage, amount }, index) => {
          // The last payment takes the remainder, so its share can differ from its own percent.
          const percent = Big(subtotal).gt(0)
            ? Big(amount).times(100).div(subtotal)
            : schedule[index]?.percent;
          return (
            <ListRow
              key={index}
              title={label || t('quotes.schedule.fullPayment')}
              subtitle={t(`quotes.triggers.${getPaymentTrigger(stage)}`)}
              value={formatMoney(amount)}
              trailing={
                percent ? (
                  <AppText variant="secondary">
                    {formatPercent(percent, 1)}
                  </AppText>
                ) : undefined
              }
              action={
                onEdit &&
                index in schedule && (
                  <IconButton
                    icon="create-outline"
                    size={20}
                    color="primary"
                    label={t('quotes.schedule.edit', { label })}
                    onPress={() => onEdit(index)}
                  />
                )
              }
            />
          );
        },
      )}
    </RowGroup>
  );
}
