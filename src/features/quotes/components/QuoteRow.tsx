import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isFollowUpDue } from '../../../domain/quotes';
import { Badge, ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Quote } from '../../../types';
import { getQuoteTitle } from '../utils/quoteTitle';

interface QuoteRowProps {
  quote: Quote;
  /** Becomes the title, in a list of several customers' quotes. */
  customerName?: string;
}

export const QuoteRow = memo(({ quote, customerName }: QuoteRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatKwp, formatMoney, today } = useFormatter();
  const details = [
    customerName && quote.number,
    quote.project_id
      ? t('quotes.variation')
      : quote.system_kwp && formatKwp(quote.system_kwp),
  ];
  return (
    <ListRow
      title={customerName ?? getQuoteTitle(quote, t)}
      subtitle={joinLabels(...details) || quote.lines[0]?.desc}
      value={formatMoney(quote.total)}
      trailing={
        quote.status === 'sent' && isFollowUpDue(quote, today) ? (
          <Badge tone="warning" label={t('quotes.filters.followUpDue')} />
        ) : (
          <StatusBadge enumName="QuoteStatus" value={quote.status} />
        )
      }
      recordId={quote.id}
      onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
    />
  );
});
