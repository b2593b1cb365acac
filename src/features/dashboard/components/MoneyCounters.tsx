import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateReceivables,
  calculateRevenue,
  filterRevenueDocuments,
  isRevenueInRange,
} from '../../../domain/invoices';
import { getMonthRange } from '../../../domain/periods';
import type { RowQuery } from '../../../services/sync';
import {
  AppText,
  Columns,
  LoadingBoundary,
  Touchable,
} from '../../../shared/components';
import {
  useFormatter,
  useOpenRows,
  useRows,
  useRowsSince,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { createStyles, radius, spacing } from '../../../theme';
import { useWidthClass } from '../hooks/useWidthClass';
import { RECEIVABLE_INVOICES } from '../utils/queries';

/** The longest figure, in characters, that fits at full size. */
const MAX_FIGURE_LENGTHS = { narrow: 8, regular: 10, wide: 20 };

/** The filter of the invoice list that the counter totals. */
type CounterFilter = 'thisMonth' | 'receivable';

export function MoneyCounters() {
  return (
    <Columns>
      <CounterBoundary filter="thisMonth">
        <RevenueCounter />
      </CounterBoundary>
      <CounterBoundary filter="receivable">
        <ReceivablesCounter />
      </CounterBoundary>
    </Columns>
  );
}

function RevenueCounter() {
  const { t } = useTranslation();
  const { formatWholeMoney, today } = useFormatter();
  const month = useMemo(() => getMonthRange(today), [today]);
  const query = useMemo<RowQuery<'invoices'>>(
    () => ({ filter: invoice => isRevenueInRange(invoice, month) }),
    [month],
  );
  const invoices = useRowsSince('invoices', month.start, query);
  const creditNotes = useRows('credit_notes');
  const documents = useMemo(
    () => filterRevenueDocuments({ invoices, creditNotes }, month),
    [invoices, creditNotes, month],
  );
  return (
    <Counter
      filter="thisMonth"
      figure={formatWholeMoney(calculateRevenue(documents))}
      caption={t('accounting.invoices.count', {
        count: documents.invoices.length,
      })}
    />
  );
}

function ReceivablesCounter() {
  const { t } = useTranslation();
  const { formatWholeMoney, today } = useFormatter();
  const invoices = useOpenRows('invoices', RECEIVABLE_INVOICES);
  const { total, overdue } = useMemo(
    () => calculateReceivables(invoices, today),
    [invoices, today],
  );
  return (
    <Counter
      filter="receivable"
      figure={formatWholeMoney(total)}
      caption={
        overdue.gt(0)
          ? t('accounting.invoices.overdueTotal', {
              amount: formatWholeMoney(overdue),
            })
          : t('dashboard.nothingOverdue')
      }
    />
  );
}

interface CounterBoundaryProps {
  filter: CounterFilter;
  children: ReactNode;
}

function CounterBoundary({ filter, children }: CounterBoundaryProps) {
  const { t } = useTranslation();
  return (
    <LoadingBoundary
      fallback={<Counter filter={filter} caption={t('common.loading')} />}
      renderFailure={retry => (
        <Counter
          filter={filter}
          caption={t('dashboard.tapToRetry')}
          onRetry={retry}
        />
      )}
    >
      {children}
    </LoadingBoundary>
  );
}

interface CounterProps {
  filter: CounterFilter;
  figure?: string;
  caption: string;
  /** Replaces opening the list. */
  onRetry?(): void;
}

const Counter = memo(
  ({ filter, figure = '–', caption, onRetry }: CounterProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isLong = figure.length > MAX_FIGURE_LENGTHS[useWidthClass()];
    const label = t(`dashboard.counters.${filter}`);
    const openList = () =>
      navigation.navigate('Accounting', { invoiceFilter: filter });
    return (
      <Touchable
        aria-label={`${label}: ${figure}, ${caption}`}
        style={styles.counter}
        onPress={onRetry ?? openList}
      >
        <AppText variant="secondary" color="headerSecondaryText">
          {label}
        </AppText>
        <AppText
          variant="figure"
          color={filter === 'thisMonth' ? 'accent' : 'onHeader'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isLong && styles.longFigure}
        >
          {figure}
        </AppText>
        <AppText variant="secondary" color="headerSecondaryText">
          {caption}
        </AppText>
      </Touchable>
    );
  },
);

const useStyles = createStyles(colors => ({
  counter: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerOverlay,
  },
  longFigure: { fontSize: 16 },
}));
