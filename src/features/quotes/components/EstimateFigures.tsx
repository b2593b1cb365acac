import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Estimate } from '../../../domain/quotes';
import { AppText, Icon, type IconName } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { radius, spacing, useColors, type Tone } from '../../../theme';

interface EstimateFiguresProps {
  estimate: Estimate;
}

export function EstimateFigures({ estimate }: EstimateFiguresProps) {
  const { t } = useTranslation();
  const { formatNumber, formatWholeMoney } = useFormatter();
  return (
    <View style={styles.figures}>
      <Figure
        icon="sunny-outline"
        tone="warning"
        value={formatNumber(estimate.annual_kwh, 0)}
        label={t('quotes.estimate.production')}
      />
      <Figure
        icon="wallet-outline"
        tone="success"
        value={formatWholeMoney(estimate.annual_saving)}
        label={t('quotes.estimate.saving')}
      />
      {estimate.payback_years !== null && (
        <Figure
          icon="time-outline"
          tone="primary"
          value={formatNumber(estimate.payback_years)}
          label={t('quotes.estimate.payback')}
        />
      )}
    </View>
  );
}

interface FigureProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

function Figure({ icon, tone, value, label }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      style={[styles.figure, { backgroundColor: useColors()[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="cardTitle" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, padding: 10, borderRadius: radius.control },
  value: { marginTop: spacing.xs },
});
