import { useTranslation } from 'react-i18next';
import type { Evaluation, TestResult } from '../../../domain/stringTests';
import { Notice, type IconName } from '../../../shared/components';
import { RESULT_TONES } from './ResultBadge';

const RESULT_ICONS: Record<TestResult, IconName> = {
  pass: 'checkmark-circle',
  warn: 'warning',
  fail: 'close-circle',
};

interface ResultNoticeProps {
  /** Null shows a prompt, so that the first result does not grow the footer over the focused field. */
  evaluation: Evaluation | null;
}

export function ResultNotice({ evaluation }: ResultNoticeProps) {
  const { t } = useTranslation();
  if (!evaluation) {
    return (
      <Notice
        tone="neutral"
        icon="pulse-outline"
        message={t('commissioning.tests.noResult')}
      />
    );
  }
  const { result, findings } = evaluation;
  const reasons =
    findings.length > 0
      ? findings.map(finding => t(`commissioning.tests.findings.${finding}`))
      : [t('commissioning.tests.withinLimits')];
  return (
    <Notice
      tone={RESULT_TONES[result]}
      icon={RESULT_ICONS[result]}
      message={[t(`commissioning.tests.results.${result}`), ...reasons].join(
        ' · ',
      )}
    />
  );
}
