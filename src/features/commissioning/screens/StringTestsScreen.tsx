import { useTranslation } from 'react-i18next';
import {
  Fab,
  RecordList,
  Screen,
  UnavailableScreen,
  type Action,
} from '../../../shared/components';
import { usePartitionRows, useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { StringTestCard } from '../components/StringTestCard';
import { useCanWrite } from '../hooks/useFieldAccess';

export function StringTestsScreen({
  route,
  navigation,
}: ScreenProps<'StringTests'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useRow('projects', projectId);
  const tests = usePartitionRows('string_tests', projectId);
  const canAdd = useCanWrite('insert', 'string_tests', projectId);
  const title = t('commissioning.tests.title');
  if (!project) {
    return <UnavailableScreen title={title} />;
  }
  const addAction: Action = {
    label: t('commissioning.tests.add'),
    icon: 'add',
    onPress: () => navigation.navigate('StringTestForm', route.params),
  };
  return (
    <Screen title={title}>
      <RecordList
        items={tests}
        layout="cards"
        renderItem={test => <StringTestCard test={test} />}
        emptyState={{
          icon: 'pulse-outline',
          tone: 'success',
          title: t('commissioning.tests.none'),
          message: t('commissioning.tests.emptyMessage'),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && tests.length > 0 && <Fab {...addAction} />}
    </Screen>
  );
}
