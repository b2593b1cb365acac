import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheByIdentity } from '../../../domain/collections';
import { foldText, searchRows } from '../../../domain/search';
import {
  ChipBar,
  Fab,
  RecordList,
  SearchBar,
  Toolbar,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Employee } from '../../../types';
import { useEmployees } from '../hooks/useEmployees';
import { EmployeeRow } from './EmployeeRow';

type EmployeeFilter = 'current' | 'archived';

const getSearchText = cacheByIdentity((employee: Employee) =>
  foldText(`${employee.name} ${employee.position ?? ''}`),
);

export function EmployeesTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<EmployeeFilter>('current');
  const showsArchived = filter === 'archived';
  const employees = searchRows(useEmployees(), query, getSearchText).filter(
    employee => Boolean(employee.archived_at) === showsArchived,
  );
  const clearFilters = () => {
    setQuery('');
    setFilter('current');
  };
  return (
    <>
      <Toolbar>
        <SearchBar
          placeholder={t('hr.employees.search')}
          value={query}
          onChange={setQuery}
        />
        <ChipBar<EmployeeFilter>
          options={[
            { value: 'current', label: t('hr.employees.current') },
            { value: 'archived', label: t('hr.employees.archived') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <RecordList
        items={employees}
        renderItem={employee => <EmployeeRow employee={employee} />}
        onClearFilters={
          query !== '' || showsArchived ? clearFilters : undefined
        }
        emptyState={{
          icon: 'id-card-outline',
          tone: 'violet',
          title: t('hr.employees.emptyTitle'),
          message: t('hr.employees.emptyMessage'),
        }}
      />
      <Fab
        label={t('hr.employees.add')}
        onPress={() => navigation.navigate('EmployeeForm')}
      />
    </>
  );
}
