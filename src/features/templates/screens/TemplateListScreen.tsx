import { useTranslation } from 'react-i18next';
import {
  AppText,
  Fab,
  RecordList,
  Screen,
  type Action,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { TemplateRow } from '../components/TemplateRow';
import { useTemplates } from '../hooks/useTemplates';

export function TemplateListScreen({
  navigation,
}: ScreenProps<'TemplateList'>) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const hasTemplates = templates.length > 0;
  const addAction: Action = {
    label: t('templates.add'),
    icon: 'add',
    onPress: () => navigation.navigate('TemplateForm'),
  };
  return (
    <Screen title={t('templates.title')}>
      <RecordList
        items={templates}
        renderItem={template => <TemplateRow template={template} />}
        header={
          hasTemplates && (
            <AppText color="secondaryText">{t('templates.purpose')}</AppText>
          )
        }
        emptyState={{
          icon: 'copy-outline',
          title: t('templates.emptyTitle'),
          message: t('templates.purpose'),
          action: addAction,
        }}
      />
      {hasTemplates && <Fab {...addAction} />}
    </Screen>
  );
}
