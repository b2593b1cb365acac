import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipBar,
  RecordList,
  Screen,
  SearchBar,
} from '../../../shared/components';
import { spacing } from '../../../theme';
import { SerialMatchesSection } from '../../commissioning';
import { ResultRow } from '../components/ResultRow';
import { SearchHints } from '../components/SearchHints';
import { useSearch, type SearchScope } from '../hooks/useSearch';

export function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const { query, setQuery, tables, matchingGroups, results } = search;
  const serialQuery = search.searchesSerials ? query : '';
  const hasScopes = matchingGroups.length > 1;
  return (
    <Screen
      title={t('common.search')}
      headerContent={
        <View style={!hasScopes && styles.searchOnly}>
          <SearchBar
            autoFocus
            placeholder={t('search.placeholder')}
            value={query}
            onChange={setQuery}
          />
          {hasScopes && (
            <ChipBar<SearchScope>
              options={[
                { value: 'all', label: t('common.all') },
                ...matchingGroups.map(({ table, rows }) => ({
                  value: table,
                  label: `${t(`search.tables.${table}`)} ${rows.length}`,
                })),
              ]}
              value={search.scope}
              onChange={search.setScope}
            />
          )}
        </View>
      }
    >
      {search.hasQuery ? (
        <RecordList
          items={results}
          renderItem={result => <ResultRow {...result} />}
          getSectionTitle={({ table }) => t(`search.tables.${table}`)}
          header={
            results.length > 0 && <SerialMatchesSection query={serialQuery} />
          }
          renderNoMatches={state => (
            <SerialMatchesSection query={serialQuery} fallback={state} />
          )}
          onClearFilters={() => setQuery('')}
        />
      ) : (
        <SearchHints
          tables={search.searchesSerials ? [...tables, 'equipment'] : tables}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ searchOnly: { paddingBottom: spacing.sm } });
