import { useState } from 'react';
import { useAllowedRoutes } from '../../../shared/navigation';
import { useSearchResults, type SearchTable } from './useSearchResults';

/** The rows shown per table while several tables are listed. */
const PREVIEW_ROW_COUNT = 5;

export type SearchScope = SearchTable | 'all';

export function useSearch() {
  const [query, setQuery] = useState('');
  const [chosenScope, setScope] = useState<SearchScope>('all');
  const groups = useSearchResults(query);
  const hasQuery = query.trim() !== '';
  const matchingGroups = hasQuery
    ? groups.filter(({ rows }) => rows.length > 0)
    : [];
  // A chosen table that has no match gives way to the others.
  const scopedGroup =
    matchingGroups.length === 1
      ? matchingGroups[0]
      : matchingGroups.find(({ table }) => table === chosenScope);
  const listedGroups = scopedGroup
    ? [scopedGroup]
    : matchingGroups.map(({ table, rows }) => ({
        table,
        rows: rows.slice(0, PREVIEW_ROW_COUNT),
      }));
  return {
    query,
    setQuery,
    hasQuery,
    scope: scopedGroup?.table ?? ('all' as const),
    setScope,
    tables: groups.map(({ table }) => table),
    searchesSerials: useAllowedRoutes().has('EquipmentDetail'),
    matchingGroups,
    results: listedGroups.flatMap(({ table, rows }) =>
      rows.map(({ id }) => ({ table, id })),
    ),
  };
}
