import { useTranslation } from 'react-i18next';
import { buildProjectName } from '../../../domain/projects';
import { buildInsert, buildUpdate, createId } from '../../../services/sync';
import {
  useAppForm,
  useCloseScreen,
  useCurrentUser,
  useFormatter,
  useRowLookup,
  useRowsBy,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { showToast } from '../../../shared/utils';
import type { Project } from '../../../types';
import {
  buildTemplateChanges,
  getTemplateEndDate,
  suggestTemplate,
  useTemplates,
} from '../../templates';
import {
  buildProjectSchema,
  type ProjectFormValues,
} from '../utils/projectForm';

export function useProjectForm(params: StackParams['ProjectForm'] = {}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const saveAndClose = useSaveAndClose();
  const { today } = useFormatter();
  const user = useCurrentUser();
  const templates = useTemplates();
  const getCustomer = useRowLookup('customers');
  const project = useRowSnapshot('projects', params.projectId);
  const quote = useRowSnapshot('quotes', params.quoteId);
  const quoteProject = useRowsBy('projects', 'quote_id', quote?.id).at(0);

  const buildDefaultName = ({
    customer_id,
    system_kwp,
  }: Pick<Project, 'customer_id' | 'system_kwp'>) => {
    const customerName = getCustomer(customer_id)?.name;
    return customerName && buildProjectName(customerName, system_kwp);
  };

  const customer = getCustomer(quote?.customer_id ?? params.customerId);
  const suggestedTemplate =
    quote && suggestTemplate(templates, quote.system_kwp);
  const form = useAppForm(buildProjectSchema(t), {
    customer_id: customer?.id ?? null,
    site_address: quote?.site_address ?? customer?.site_address ?? null,
    system_kwp: quote?.system_kwp ?? null,
    panel_count: quote?.panel_count ?? null,
    inverter_model: quote?.inverter_model ?? null,
    templateId: suggestedTemplate?.id ?? null,
    start_date: today,
    target_date: suggestedTemplate
      ? getTemplateEndDate(suggestedTemplate, today)
      : null,
    budget: null,
    manager_id: user.id,
    ...project,
    // A default name stays blank in the form, so that it follows the customer and the size.
    name:
      project && project.name !== buildDefaultName(project)
        ? project.name
        : null,
  });

  const buildRowValues = ({ templateId: _, ...values }: ProjectFormValues) => ({
    ...values,
    name: values.name ?? buildDefaultName(values),
  });

  const updateProject = async (row: Project, values: ProjectFormValues) => {
    const change = buildUpdate('projects', row, buildRowValues(values));
    await saveAndClose([change]);
  };

  const createProject = async (values: ProjectFormValues) => {
    if (quoteProject) {
      showToast('info', t('errors.quote_already_converted'));
      closeScreen({
        name: 'ProjectDetail',
        params: { projectId: quoteProject.id },
      });
      return;
    }
    const id = createId();
    const template = templates.find(row => row.id === values.templateId);
    const changes = [
      buildInsert('projects', {
        ...buildRowValues(values),
        id,
        quote_id: quote?.id,
        contract_value: quote?.subtotal,
      }),
      ...(template && values.start_date
        ? buildTemplateChanges(template, id, values.start_date)
        : []),
    ];
    await saveAndClose(changes, {
      successMessage: t('projects.form.created'),
      nextRoute: { name: 'ProjectDetail', params: { projectId: id } },
    });
  };

  const saveProject = (values: ProjectFormValues) =>
    project ? updateProject(project, values) : createProject(values);
  const isMissing =
    Boolean(params.projectId && !project) || Boolean(params.quoteId && !quote);
  return { form, project, quote, isMissing, saveProject };
}
