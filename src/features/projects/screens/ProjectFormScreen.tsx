import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  Notice,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { ProjectPlanFields } from '../components/ProjectPlanFields';
import { ProjectSiteFields } from '../components/ProjectSiteFields';
import { useProjectForm } from '../hooks/useProjectForm';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { form, project, quote, isMissing, saveProject } = useProjectForm(
    route.params,
  );
  if (isMissing) {
    return <UnavailableScreen title={t('enums.TableName.projects')} />;
  }
  return (
    <FormScreen
      title={t(project ? 'projects.actions.edit' : 'projects.form.newTitle')}
      form={form}
      submitLabel={project ? undefined : t('projects.form.create')}
      onSubmit={saveProject}
    >
      {quote && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={t('projects.form.fromQuote', {
            amount: formatMoney(quote.subtotal),
          })}
        />
      )}
      <ProjectSiteFields
        form={form}
        projectId={project?.id}
        hasQuote={Boolean(quote ?? project?.quote_id)}
      />
      <ProjectPlanFields form={form} offersTemplate={!project} />
    </FormScreen>
  );
}
