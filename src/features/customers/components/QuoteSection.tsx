import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../shared/components';
import { usePermissions, useRowsBy } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { QuoteRow } from '../../quotes';
import type { CustomerProps } from '../utils/customerProps';

export function QuoteSection({ customer }: CustomerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const quotes = [...useRowsBy('quotes', 'customer_id', customer.id)].reverse();
  const canAdd =
    usePermissions().can('insert', 'quotes') && !customer.archived_at;
  if (quotes.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section title={t('customers.quotes')}>
      <RowGroup>
        {quotes.map(quote => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
        {quotes.length === 0 && (
          <ListRow
            icon="document-text-outline"
            tone="neutral"
            title={t('customers.profile.noQuotes')}
            subtitle={t('customers.profile.firstQuote')}
            onPress={() =>
              navigation.navigate('QuoteForm', { customerId: customer.id })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
