import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDelete } from '../../../services/sync';
import {
  ActionMenu,
  buildDeleteAction,
  buildEditAction,
  ListRow,
} from '../../../shared/components';
import { useConfirmDelete, useSaveChanges } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { ProjectTemplate } from '../../../types';
import { describeTemplate } from '../utils/describeTemplate';

interface TemplateRowProps {
  template: ProjectTemplate;
}

export const TemplateRow = memo(({ template }: TemplateRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmDelete();
  const saveChanges = useSaveChanges();
  const openForm = (isCopy: boolean) =>
    navigation.navigate('TemplateForm', { templateId: template.id, isCopy });
  const deleteTemplate = async () => {
    if (await confirmDelete(template.name, t('templates.deleteMessage'))) {
      await saveChanges([buildDelete('project_templates', template)], {
        successMessage: t('common.deleted'),
      });
    }
  };
  return (
    <ListRow
      icon="list-outline"
      title={template.name}
      subtitle={describeTemplate(template, t)}
      recordId={template.id}
      onPress={() => openForm(false)}
      action={
        <ActionMenu
          title={template.name}
          color="secondaryText"
          actions={[
            buildEditAction(() => openForm(false), t),
            {
              label: t('templates.copy'),
              icon: 'copy-outline',
              onPress: () => openForm(true),
            },
            buildDeleteAction(deleteTemplate, t),
          ]}
        />
      }
    />
  );
});
