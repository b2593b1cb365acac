import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { PickStep } from '../components/PickStep';
import { ProgressStep } from '../components/ProgressStep';
import { ReviewStep } from '../components/ReviewStep';
import { SummaryStep } from '../components/SummaryStep';
import { useImportFile } from '../hooks/useImportFile';
import { useImportRun } from '../hooks/useImportRun';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>) {
  const { table } = route.params;
  const { t } = useTranslation();
  const permissions = usePermissions();
  const { file, error, pickFile } = useImportFile(table);
  const { run, startImport, stopImport } = useImportRun();
  if (!permissions.can('insert', table)) {
    return (
      <UnavailableScreen
        title={t(`imports.${table}.title`)}
        reason="forbidden"
      />
    );
  }
  if (!file) {
    return <PickStep table={table} error={error} onPickFile={pickFile} />;
  }
  if (!run) {
    return (
      <ReviewStep
        key={file.id}
        table={table}
        file={file}
        onPickFile={pickFile}
        onSubmit={startImport}
      />
    );
  }
  return run.status === 'running' ? (
    <ProgressStep table={table} run={run} onStop={stopImport} />
  ) : (
    <SummaryStep table={table} run={run} onClose={navigation.goBack} />
  );
}
