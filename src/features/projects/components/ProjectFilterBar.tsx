import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, SearchBar } from '../../../shared/components';
import { useEnumOptions, type Option } from '../../../shared/hooks';
import type { ProjectList } from '../hooks/useProjectList';
import type { StageFilter } from '../utils/projectFilters';

interface ProjectFilterBarProps {
  list: ProjectList;
}

export function ProjectFilterBar({ list }: ProjectFilterBarProps) {
  const { t } = useTranslation();
  const stageOptions: Option<StageFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...useEnumOptions('Stage'),
  ];
  return (
    <>
      <SearchBar
        placeholder={t('projects.search')}
        value={list.query}
        onChange={list.setQuery}
      />
      <ChipBar
        options={stageOptions.map(({ value, label }) => ({
          value,
          label: `${label} ${list.listProjects(value).length}`,
        }))}
        value={list.stage}
        onChange={list.setStage}
      >
        {list.status !== 'all' && (
          <Chip
            isSelected
            icon="close"
            label={t(`enums.ProjectStatus.${list.status}`)}
            onPress={() => list.setStatus('all')}
          />
        )}
      </ChipBar>
    </>
  );
}
