import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Fab,
  RecordList,
  Screen,
  SearchBar,
  type Action,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { PipelineCard } from '../components/PipelineCard';
import { QuoteRow } from '../components/QuoteRow';
import { useQuoteList } from '../hooks/useQuoteList';

export function QuoteListScreen({
  route,
  navigation,
}: ScreenProps<'QuoteList'>) {
  const { t } = useTranslation();
  const list = useQuoteList(route.params);
  const addAction: Action = {
    label: t('quotes.add'),
    icon: 'add',
    onPress: () => navigation.navigate('QuoteForm'),
  };
  return (
    <Screen
      title={t('quotes.title')}
      headerContent={
        list.hasQuotes && (
          <>
            <SearchBar
              placeholder={t('quotes.search')}
              value={list.query}
              onChange={list.setQuery}
            />
            <ChipBar
              options={list.filterOptions}
              value={list.filter}
              onChange={list.setFilter}
            />
          </>
        )
      }
    >
      <RecordList
        items={list.quotes}
        header={list.quotes.length > 0 && <PipelineCard quotes={list.quotes} />}
        renderItem={quote => (
          <QuoteRow
            quote={quote}
            customerName={list.getCustomer(quote.customer_id)?.name}
          />
        )}
        onClearFilters={list.hasQuotes ? list.clearFilters : undefined}
        emptyState={{
          icon: 'document-text-outline',
          title: t('quotes.empty.title'),
          message: t(
            list.canAdd
              ? 'quotes.empty.message'
              : 'quotes.empty.readOnlyMessage',
          ),
          action: list.canAdd ? addAction : undefined,
        }}
      />
      {list.canAdd && list.hasQuotes && <Fab {...addAction} />}
    </Screen>
  );
}
