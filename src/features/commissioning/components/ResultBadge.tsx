import { useTranslation } from 'react-i18next';
import type { TestResult } from '../../../domain/stringTests';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';

export const RESULT_TONES: Record<TestResult, Tone> = {
  pass: 'success',
  warn: 'warning',
  fail: 'danger',
};

interface ResultBadgeProps {
  result: TestResult;
}

export function ResultBadge({ result }: ResultBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`commissioning.tests.results.${result}`)}
      tone={RESULT_TONES[result]}
    />
  );
}
