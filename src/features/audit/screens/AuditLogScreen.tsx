import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../../shared/components';
import { AuditFilterBar } from '../components/AuditFilterBar';
import { AuditList } from '../components/AuditList';
import type { AuditFilter } from '../hooks/useAuditEntries';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>({});
  const [listKey, setListKey] = useState(0);
  const reloadList = (newFilter: AuditFilter) => {
    setFilter(newFilter);
    setListKey(listKey + 1);
  };
  const isFiltered = Object.values(filter).some(Boolean);
  return (
    <Screen
      title={t('audit.title')}
      actions={
        <IconButton
          icon="refresh-outline"
          label={t('audit.refresh')}
          onPress={() => reloadList(filter)}
        />
      }
      headerContent={<AuditFilterBar filter={filter} onChange={reloadList} />}
    >
      <AuditList
        key={listKey}
        filter={filter}
        onClearFilters={isFiltered ? () => reloadList({}) : undefined}
      />
    </Screen>
  );
}
