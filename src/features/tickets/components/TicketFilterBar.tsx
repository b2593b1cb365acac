import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, MenuChip } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { TicketFilters } from '../hooks/useTicketList';

interface TicketFilterBarProps {
  filters: TicketFilters;
  onChange(filters: TicketFilters): void;
}

export function TicketFilterBar({ filters, onChange }: TicketFilterBarProps) {
  const { t } = useTranslation();
  const statusOptions = useEnumOptions('TicketStatus');
  const priorityOptions = useEnumOptions('TicketPriority');
  const allOption = { value: 'all', label: t('common.all') } as const;
  return (
    <ChipBar
      options={[...statusOptions, allOption]}
      value={filters.status}
      onChange={status => onChange({ ...filters, status })}
    >
      <Chip
        label={t('tickets.mine')}
        isSelected={filters.isMine}
        onPress={() => onChange({ ...filters, isMine: !filters.isMine })}
      />
      <MenuChip<TicketFilters['priority']>
        title={t('fields.priority')}
        options={[allOption, ...priorityOptions]}
        value={filters.priority}
        defaultValue="all"
        selectedLabel={
          filters.priority === 'all'
            ? undefined
            : t(`tickets.priorities.${filters.priority}`)
        }
        onChange={priority => onChange({ ...filters, priority })}
      />
    </ChipBar>
  );
}
