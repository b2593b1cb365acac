import type { DateRange } from '../../../domain/periods';
import type { Formatter } from '../../../shared/utils';
import type { CellKind, CellValue } from './csv';
import type { Figure } from './reportView';

const MISSING_VALUE = '–';

/** Formats a table's cell. An amount has no currency sign. */
export function formatCell(
  kind: CellKind,
  value: CellValue,
  formatter: Formatter,
): string {
  if (value === null || value === undefined) {
    return MISSING_VALUE;
  }
  switch (kind) {
    case 'text':
      return String(value);
    case 'month':
      return `${formatter.formatDate(String(value), 'month')} ${String(value).slice(0, 4)}`;
    case 'amount':
      return formatter.formatAmount(value);
    case 'number':
      return formatter.formatNumber(value);
    case 'percent':
      return formatter.formatPercent(value);
  }
}

export function formatFigure(
  { kind, value }: Omit<Figure, 'label'>,
  formatter: Formatter,
): string {
  return kind === 'amount' && value !== null && value !== undefined
    ? formatter.formatMoney(value)
    : formatCell(kind, value, formatter);
}

export function isNegativeAmount({
  kind,
  value,
}: Omit<Figure, 'label'>): boolean {
  return kind === 'amount' && Number(value) < 0;
}

/** Both years are shown if they differ. */
export function formatRange(
  { start, end }: DateRange,
  { formatDate }: Formatter,
): string {
  const isOneYear = start.slice(0, 4) === end.slice(0, 4);
  return isOneYear
    ? `${formatDate(start, 'short')} – ${formatDate(end)}`
    : `${formatDate(start, 'full')} – ${formatDate(end, 'full')}`;
}
