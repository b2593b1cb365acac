import { useTranslation } from 'react-i18next';
import type { DecimalSeparator } from '../../../domain/typedNumbers';
import { AppText, Card, Segments } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { parseNumberReadings } from '../utils/numbers';

interface SeparatorCardProps {
  /** A number of the file that both separators can read, such as 1,250. */
  text: string;
  value: DecimalSeparator | null;
  onChange(separator: DecimalSeparator): void;
}

export function SeparatorCard({ text, value, onChange }: SeparatorCardProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const title = t('imports.preview.separatorTitle', { value: text });
  const readings = parseNumberReadings(text);
  const largerValue = Math.max(
    ...Object.values(readings).map(reading => Math.abs(Number(reading))),
  );
  const options = (['.', ','] as const).map(separator => {
    const reading = readings[separator] ?? '';
    const key =
      Math.abs(Number(reading)) === largerValue ? 'asThousands' : 'asDecimals';
    // The reading is shown without grouping, which would look the same as text.
    return {
      value: separator,
      label: t(`imports.preview.${key}`, {
        value: reading.replace('.', decimalSeparator),
      }),
    };
  });
  return (
    <Card title={title}>
      <AppText variant="secondary">
        {t('imports.preview.separatorMessage')}
      </AppText>
      <Segments
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
