import type { BigSource } from 'big.js';
import { DetailRow } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ColorName } from '../../../theme';

interface AmountRowProps {
  label: string;
  amount: BigSource;
  isTotal?: boolean;
  color?: ColorName;
}

/** A labelled amount inside a Card. */
export function AmountRow({ label, amount, isTotal, color }: AmountRowProps) {
  return (
    <DetailRow
      variant={isTotal ? 'total' : 'plain'}
      label={label}
      value={useFormatter().formatMoney(amount)}
      valueColor={color}
    />
  );
}
