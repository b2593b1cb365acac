import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  calculateLineAmount,
  calculateTotals,
  type Totals,
} from '../../../domain/totals';
import { createStyles, spacing } from '../../../theme';
import type { SalesLine } from '../../../types';
import { useFormatter } from '../../hooks/contexts';
import { AppText } from './AppText';
import { Card } from './Card';
import { DetailRow } from './DetailRow';

interface SalesLinesCardProps {
  lines: readonly SalesLine[];
  taxRate: string;
}

/** The read-only lines and totals of an invoice or a quote. */
export function SalesLinesCard({ lines, taxRate }: SalesLinesCardProps) {
  return (
    <Card>
      {lines.map((line, index) => (
        <SalesLineSummary key={index} line={line} />
      ))}
      <SalesTotals totals={calculateTotals(lines, taxRate)} taxRate={taxRate} />
    </Card>
  );
}

interface SalesLineSummaryProps {
  line: SalesLine;
}

export function SalesLineSummary({ line }: SalesLineSummaryProps) {
  const styles = useStyles();
  const { formatMoney, formatNumber, formatUnitPrice } = useFormatter();
  const isDiscount = line.qty === '1' && line.price.startsWith('-');
  return (
    <View style={styles.line}>
      <View style={styles.description}>
        <AppText variant="strong">{line.desc}</AppText>
        {!isDiscount && (
          <AppText variant="secondary">
            {formatNumber(line.qty)} × {formatUnitPrice(line.price)}
          </AppText>
        )}
      </View>
      <AppText variant="amount">
        {formatMoney(calculateLineAmount(line))}
      </AppText>
    </View>
  );
}

interface SalesTotalsProps {
  totals: Totals;
  taxRate: string;
}

/** The subtotal, tax and total at the end of a Card. */
export function SalesTotals({ totals, taxRate }: SalesTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  return (
    <View style={useStyles().totals}>
      <DetailRow
        variant="plain"
        label={t('accounting.lines.subtotal')}
        value={formatMoney(totals.subtotal)}
      />
      <DetailRow
        variant="plain"
        label={t('accounting.lines.tax', { rate: formatPercent(taxRate) })}
        value={formatMoney(totals.tax)}
      />
      <DetailRow
        variant="total"
        label={t('accounting.lines.total')}
        value={formatMoney(totals.total)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  description: { flexGrow: 1, flexBasis: 120 },
  totals: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
