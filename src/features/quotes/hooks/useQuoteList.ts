import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import {
  isAwaitingProject,
  isFollowUpDue,
  isQuoteOpen,
} from '../../../domain/quotes';
import type { RowQuery } from '../../../services/sync';
import {
  useFormatter,
  useParamState,
  usePermissions,
  useRowLookup,
  useRows,
  useSearchedRows,
  useValueSet,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import type { Quote } from '../../../types';

const QUOTE_FILTERS = [
  'all',
  'open',
  'followUpDue',
  'awaitingProject',
  'won',
  'lost',
] as const;

type QuoteFilter = (typeof QUOTE_FILTERS)[number];

const NEWEST_FIRST: RowQuery<'quotes'> = { compare: compareNewestFirst };

export function useQuoteList(params: StackParams['QuoteList']) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const allQuotes = useRows('quotes', NEWEST_FIRST);
  const convertedIds = useValueSet('projects', 'quote_id');
  const getCustomer = useRowLookup('customers');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useParamState<QuoteFilter>(
    params,
    params?.filter ?? 'all',
  );
  const quotesByFilter = useMemo(
    () => ({
      all: allQuotes,
      open: allQuotes.filter(isQuoteOpen),
      followUpDue: allQuotes.filter(quote => isFollowUpDue(quote, today)),
      awaitingProject: allQuotes.filter(quote =>
        isAwaitingProject(quote, convertedIds),
      ),
      won: allQuotes.filter(quote => quote.status === 'won'),
      lost: allQuotes.filter(quote => quote.status === 'lost'),
    }),
    [allQuotes, convertedIds, today],
  );
  const listTerms = useCallback(
    (quote: Quote) => [
      quote.number,
      quote.site_address,
      getCustomer(quote.customer_id)?.name,
    ],
    [getCustomer],
  );
  const quotes = useSearchedRows(quotesByFilter[filter], query, listTerms);
  const filterOptions = QUOTE_FILTERS.filter(
    value => value === filter || quotesByFilter[value].length > 0,
  ).map(value => ({
    value,
    label: `${t(`quotes.filters.${value}`)} ${quotesByFilter[value].length}`,
  }));
  const clearFilters = () => {
    setQuery('');
    setFilter('all');
  };
  return {
    quotes,
    hasQuotes: allQuotes.length > 0,
    canAdd: usePermissions().can('insert', 'quotes'),
    getCustomer,
    query,
    setQuery,
    filter,
    filterOptions,
    setFilter,
    clearFilters,
  };
}
