import { useCallback, useMemo } from 'react';
import { groupItems } from '../../../domain/collections';
import type { RowQuery } from '../../../services/sync';
import {
  useParamState,
  useRowLookup,
  useRows,
  useSearchedRows,
} from '../../../shared/hooks';
import type { TabParams } from '../../../shared/navigation';
import type { Project } from '../../../types';
import {
  compareProjects,
  getFilterStage,
  type StageFilter,
  type StatusFilter,
} from '../utils/projectFilters';

const ORDERED_PROJECTS: RowQuery<'projects'> = { compare: compareProjects };

export type ProjectList = ReturnType<typeof useProjectList>;

/** Returns the projects whose name, site or customer matches query. */
export function useProjectSearch(query: string): readonly Project[] {
  const projects = useRows('projects', ORDERED_PROJECTS);
  const getCustomer = useRowLookup('customers');
  const listTerms = useCallback(
    ({ name, site_address, customer_id }: Project) => [
      name,
      site_address,
      getCustomer(customer_id)?.name,
    ],
    [getCustomer],
  );
  return useSearchedRows(projects, query, listTerms);
}

export function useProjectList(params: TabParams['Projects']) {
  const allProjects = useRows('projects', ORDERED_PROJECTS);
  const [query, setQuery] = useParamState(params, '');
  const [stage, setStage] = useParamState<StageFilter>(
    params,
    params?.stage ?? 'all',
  );
  const [status, setStatus] = useParamState<StatusFilter>(
    params,
    params?.status ?? 'all',
  );
  const searchedProjects = useProjectSearch(query);
  const matches = useMemo(
    () =>
      searchedProjects.filter(
        project => status === 'all' || project.status === status,
      ),
    [searchedProjects, status],
  );
  const matchesByStage = useMemo(
    () => groupItems(matches, project => getFilterStage(project, status)),
    [matches, status],
  );
  const listProjects = (stageFilter: StageFilter) =>
    stageFilter === 'all' ? matches : (matchesByStage.get(stageFilter) ?? []);
  const clearFilters = () => {
    setQuery('');
    setStage('all');
    setStatus('all');
  };
  return {
    hasProjects: allProjects.length > 0,
    listProjects,
    query,
    setQuery,
    stage,
    setStage,
    status,
    setStatus,
    clearFilters,
  };
}
