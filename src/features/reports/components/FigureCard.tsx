import { Card, DetailRow } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { formatFigure, isNegativeAmount } from '../utils/cellFormats';
import type { Figure } from '../utils/reportView';

interface FigureCardProps {
  figures: readonly Figure[];
}

/** Lists the figures that have a value. */
export function FigureCard({ figures }: FigureCardProps) {
  const formatter = useFormatter();
  const knownFigures = figures.filter(
    ({ value }) => value !== null && value !== undefined,
  );
  if (knownFigures.length === 0) {
    return null;
  }
  return (
    <Card>
      {knownFigures.map(figure => (
        <DetailRow
          key={figure.label}
          variant="plain"
          label={figure.label}
          value={formatFigure(figure, formatter)}
          valueColor={isNegativeAmount(figure) ? 'danger' : undefined}
        />
      ))}
    </Card>
  );
}
