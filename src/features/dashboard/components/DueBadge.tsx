import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { LocalDate } from '../../../types';

interface DueBadgeProps {
  dueDate: LocalDate;
}

export function DueBadge({ dueDate }: DueBadgeProps) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  if (dueDate < today) {
    return (
      <Badge
        tone="danger"
        label={t('tasks.wasDue', { date: formatDate(dueDate) })}
      />
    );
  }
  return dueDate === today ? (
    <Badge tone="primary" label={t('common.today')} />
  ) : (
    <Badge label={formatDate(dueDate, 'withWeekday')} />
  );
}
