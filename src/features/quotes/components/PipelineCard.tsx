import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupItems } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import {
  AppText,
  Badge,
  Card,
  Icon,
  LabelledFigure,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { radius, spacing, useColors, type ColorName } from '../../../theme';
import { zQuoteStatus, type Quote, type QuoteStatus } from '../../../types';

const STATUS_COLORS: Record<QuoteStatus, ColorName> = {
  draft: 'accent',
  sent: 'primary',
  won: 'success',
  lost: 'inputOutline',
};

interface PipelineCardProps {
  quotes: readonly Quote[];
}

/** The sum of the listed quotes, split by status. */
export function PipelineCard({ quotes }: PipelineCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatKwp, formatWholeMoney } = useFormatter();
  const { segments, kwp } = useMemo(() => summarizeQuotes(quotes), [quotes]);
  return (
    <Card>
      <LabelledFigure
        label={t('quotes.pipeline', { count: quotes.length })}
        value={formatWholeMoney(
          sumDecimals(segments, segment => segment.value),
        )}
      >
        {kwp.gt(0) && <Badge tone="primary" label={formatKwp(kwp.round(1))} />}
      </LabelledFigure>
      {segments.length > 1 && (
        <>
          <View aria-hidden style={styles.bar}>
            {segments.map(({ status, value }) => (
              <View
                key={status}
                style={{
                  flexGrow: value.toNumber(),
                  backgroundColor: colors[STATUS_COLORS[status]],
                }}
              />
            ))}
          </View>
          <View style={styles.legend}>
            {segments.map(({ status, value }) => (
              <View key={status} style={styles.legendEntry}>
                <Icon name="ellipse" size={10} color={STATUS_COLORS[status]} />
                <AppText variant="secondary">
                  {t(`enums.QuoteStatus.${status}`)}
                </AppText>
                <AppText variant="label">{formatWholeMoney(value)}</AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

function summarizeQuotes(quotes: readonly Quote[]) {
  const quotesByStatus = groupItems(quotes, quote => quote.status);
  return {
    kwp: sumDecimals(quotes, quote => quote.system_kwp ?? 0),
    segments: zQuoteStatus.options
      .map(status => ({
        status,
        value: sumDecimals(
          quotesByStatus.get(status) ?? [],
          quote => quote.total,
        ),
      }))
      .filter(segment => segment.value.gt(0)),
  };
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
  legendEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: '45%',
  },
});
