import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  Screen,
  ScrollBody,
  StepHeading,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ImportRun } from '../hooks/useImportRun';
import type { ImportTable } from '../utils/importTables';

interface ProgressStepProps {
  table: ImportTable;
  run: ImportRun;
  onStop(): void;
}

export function ProgressStep({
  table,
  run: { savedCount, entries },
  onStop,
}: ProgressStepProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const totalCount = entries.ready.length;
  const percent = (100 * savedCount) / totalCount;
  return (
    <Screen
      title={t(`imports.${table}.title`)}
      footer={
        <Button
          variant="secondary"
          label={t('imports.progress.stop')}
          onPress={onStop}
        />
      }
    >
      <ScrollBody>
        <StepHeading
          icon="download-outline"
          title={t('imports.progress.title')}
          message={t('imports.progress.message')}
        />
        <Card
          title={t('imports.progress.count', {
            saved: formatNumber(savedCount),
            total: formatNumber(totalCount),
          })}
          trailing={
            <AppText variant="amount" color="primary">
              {formatPercent(percent, 0)}
            </AppText>
          }
        >
          <ProgressBar percent={percent} label={t('imports.progress.title')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
