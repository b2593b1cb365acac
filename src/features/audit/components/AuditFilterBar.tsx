import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { ChipBar, MenuChip } from '../../../shared/components';
import { useEnumOptions, useRows } from '../../../shared/hooks';
import type { TableName } from '../../../types';
import type { AuditFilter } from '../hooks/useAuditEntries';

const BY_NAME = { compare: compareByName };
const FILTERED_ACTIONS = ['delete', 'override', 'lock_books'] as const;

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const tableOptions = useEnumOptions('TableName');
  const userOptions = useRows('users', BY_NAME).map(user => ({
    value: user.id,
    label: user.name,
  }));
  return (
    <ChipBar
      options={FILTERED_ACTIONS.map(value => ({
        value,
        label: t(`audit.filters.${value}`),
      }))}
      value={filter.action ?? null}
      onChange={action =>
        onChange({
          ...filter,
          action: action === filter.action ? undefined : action,
        })
      }
    >
      <MenuChip<TableName | ''>
        isSearchable
        title={t('audit.recordType')}
        options={tableOptions}
        value={filter.entity ?? ''}
        defaultValue=""
        onChange={entity =>
          onChange({ ...filter, entity: entity || undefined })
        }
      />
      <MenuChip<string>
        isSearchable
        title={t('fields.user_id')}
        options={userOptions}
        value={filter.user_id ?? ''}
        defaultValue=""
        onChange={userId =>
          onChange({ ...filter, user_id: userId || undefined })
        }
      />
    </ChipBar>
  );
}
