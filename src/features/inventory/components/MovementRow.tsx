import { memo } from 'react';
import { ListRow, type IconName } from '../../../shared/components';
import { joinLabels } from '../../../shared/utils';
import type { Tone } from '../../../theme';
import type { MovementType, StockMovement } from '../../../types';
import { useMovementSummary } from '../hooks/useMovementSummary';

const APPEARANCES: Record<MovementType, { icon: IconName; tone: Tone }> = {
  receive: { icon: 'arrow-down-outline', tone: 'success' },
  issue: { icon: 'arrow-up-outline', tone: 'primary' },
  return: { icon: 'arrow-undo-outline', tone: 'violet' },
  adjust: { icon: 'options-outline', tone: 'warning' },
  revalue: { icon: 'pricetag-outline', tone: 'neutral' },
  correction: { icon: 'create-outline', tone: 'neutral' },
};

interface MovementRowProps {
  movement: StockMovement;
  /** Names the item in place of the order, for a list of one order's movements. */
  showsItem?: boolean;
  onSelect(movement: StockMovement): void;
}

export const MovementRow = memo(
  ({ movement, showsItem, onSelect }: MovementRowProps) => {
    const summary = useMovementSummary(movement);
    return (
      <ListRow
        {...APPEARANCES[movement.type]}
        title={showsItem ? summary.itemName : summary.title}
        subtitle={joinLabels(
          summary.date,
          showsItem
            ? summary.title
            : (summary.projectName ?? summary.orderName ?? movement.note),
        )}
        value={summary.quantity ?? summary.value}
        recordId={movement.id}
        onPress={() => onSelect(movement)}
      />
    );
  },
);
