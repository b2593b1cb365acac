import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { ProjectList } from '../hooks/useProjectList';
import type { StatusFilter } from '../utils/projectFilters';

interface ProjectListActionsProps {
  list: ProjectList;
}

export function ProjectListActions({ list }: ProjectListActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const statusOptions = useEnumOptions('ProjectStatus');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const selectStatus = (status: StatusFilter) => {
    setIsFilterOpen(false);
    list.setStatus(status);
  };
  return (
    <>
      {list.hasProjects && (
        <IconButton
          icon="filter-outline"
          label={t('projects.filterByStatus')}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
      {allowedRoutes.has('TemplateList') && (
        <IconButton
          icon="copy-outline"
          label={t('templates.title')}
          onPress={() => navigation.navigate('TemplateList')}
        />
      )}
      {allowedRoutes.has('Schedule') && (
        <IconButton
          icon="calendar-outline"
          label={t('schedule.title')}
          onPress={() => navigation.navigate('Schedule')}
        />
      )}
      {isFilterOpen && (
        <OptionSheet
          title={t('projects.filterByStatus')}
          options={[{ value: 'all', label: t('common.all') }, ...statusOptions]}
          selectedValues={[list.status]}
          onSelect={selectStatus}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}
