import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/components';
import {
  useFormatter,
  useRowLookup,
  useSaveChanges,
} from '../../../shared/hooks';
import type { Project } from '../../../types';
import { useTemplateOptions } from '../hooks/useTemplateOptions';
import { buildTemplateChanges } from '../utils/templatePlans';

interface ApplyTemplateSheetProps {
  project: Project;
  onClose(): void;
}

/** Adds the chosen template's tasks to project, dated from its start or from today. */
export function ApplyTemplateSheet({
  project,
  onClose,
}: ApplyTemplateSheetProps) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const saveChanges = useSaveChanges();
  const getTemplate = useRowLookup('project_templates');
  const options = useTemplateOptions();
  const applyTemplate = (templateId: string) => {
    onClose();
    const template = getTemplate(templateId);
    if (template) {
      const startDate = project.start_date ?? today;
      saveChanges(buildTemplateChanges(template, project.id, startDate), {
        group: { table: 'projects', id: project.id },
        successMessage: t('projects.tasks.added', {
          count: template.tasks.length,
        }),
      });
    }
  };
  return (
    <OptionSheet
      isSearchable
      title={t('projects.tasks.useTemplate')}
      options={options}
      onSelect={applyTemplate}
      onClose={onClose}
    />
  );
}
