import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateEstimate, isQuoteExpired } from '../../../domain/quotes';
import {
  AppText,
  Card,
  PendingMark,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Formatter } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Quote } from '../../../types';
import { EstimateFigures } from './EstimateFigures';

interface QuoteSummaryCardProps {
  quote: Quote;
  monthlyKwh: string | null | undefined;
}

export function QuoteSummaryCard({ quote, monthlyKwh }: QuoteSummaryCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const estimate = calculateEstimate(quote, monthlyKwh);
  const statusText = describeStatus(quote, formatter, t);
  return (
    <Card>
      <View style={styles.figures}>
        <View style={styles.header}>
          <AppText variant="secondary" style={styles.caption}>
            {t('quotes.detail.total')}
          </AppText>
          <PendingMark recordId={quote.id} />
          <StatusBadge enumName="QuoteStatus" value={quote.status} />
        </View>
        <AppText variant="display">
          {formatter.formatMoney(quote.total)}
        </AppText>
        {statusText !== null && (
          <AppText
            variant="secondary"
            color={
              isQuoteExpired(quote, formatter.today) ? 'danger' : undefined
            }
          >
            {statusText}
          </AppText>
        )}
      </View>
      {estimate && <EstimateFigures estimate={estimate} />}
    </Card>
  );
}

function describeStatus(
  quote: Quote,
  { formatDate, formatLocalDate, today }: Formatter,
  t: TFunction,
): string | null {
  if (quote.decided_at) {
    const decision = t(
      quote.status === 'won' ? 'quotes.detail.wonOn' : 'quotes.detail.lostOn',
      {
        date: formatLocalDate(quote.decided_at),
      },
    );
    return quote.lost_reason ? `${decision} · ${quote.lost_reason}` : decision;
  }
  return (
    quote.valid_until &&
    t(
      isQuoteExpired(quote, today)
        ? 'quotes.detail.expired'
        : 'quotes.detail.validUntil',
      { date: formatDate(quote.valid_until) },
    )
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
});
