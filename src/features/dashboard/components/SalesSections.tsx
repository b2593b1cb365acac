import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import { isAwaitingProject, isFollowUpDue } from '../../../domain/quotes';
import type { RowQuery } from '../../../services/sync';
import {
  useFormatter,
  useRow,
  useRows,
  useValueSet,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Quote } from '../../../types';
import { CustomerRow } from '../../customers';
import { QuoteRow } from '../../quotes';
import { TicketRow } from '../../tickets';
import { LEADS, OPEN_QUOTES, OPEN_TICKETS } from '../utils/queries';
import { TILES } from '../utils/tiles';
import { PreviewSection } from './PreviewSection';

export function WonQuotesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const convertedIds = useValueSet('projects', 'quote_id');
  const query = useMemo<RowQuery<'quotes'>>(
    () => ({
      filter: quote => isAwaitingProject(quote, convertedIds),
      compare: compareNewestFirst,
    }),
    [convertedIds],
  );
  const wonQuotes = useRows('quotes', query);
  return (
    <PreviewSection
      title={t('dashboard.sections.wonQuotes')}
      items={wonQuotes}
      renderRow={quote => <CustomerQuoteRow quote={quote} />}
      onSeeAll={() =>
        navigation.navigate('QuoteList', { filter: 'awaitingProject' })
      }
    />
  );
}

export function FollowUpsSection() {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const navigation = useAppNavigation();
  const openQuotes = useRows('quotes', OPEN_QUOTES);
  return (
    <PreviewSection
      title={t('dashboard.sections.followUps')}
      items={openQuotes.filter(quote => isFollowUpDue(quote, today))}
      renderRow={quote => <CustomerQuoteRow quote={quote} />}
      onSeeAll={() =>
        navigation.navigate('QuoteList', { filter: 'followUpDue' })
      }
    />
  );
}

export function LeadsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.leads')}
      items={useRows('customers', LEADS)}
      renderRow={customer => <CustomerRow customer={customer} />}
      emptyMessage={t('dashboard.empty.leads')}
      onSeeAll={() => TILES.leads.openList(navigation)}
    />
  );
}

export function TicketsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.tickets')}
      items={useRows('tickets', OPEN_TICKETS)}
      renderRow={ticket => <TicketRow ticket={ticket} />}
      emptyMessage={t('dashboard.empty.tickets')}
      onSeeAll={() => TILES.openTickets.openList(navigation)}
    />
  );
}

interface CustomerQuoteRowProps {
  quote: Quote;
}

function CustomerQuoteRow({ quote }: CustomerQuoteRowProps) {
  const customer = useRow('customers', quote.customer_id);
  return <QuoteRow quote={quote} customerName={customer?.name} />;
}
