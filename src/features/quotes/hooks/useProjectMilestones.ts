import { useTranslation } from 'react-i18next';
import {
  buildInsert,
  buildNaturalId,
  buildUpdate,
} from '../../../services/sync';
import {
  useCompany,
  usePermissions,
  useRowLookup,
  useRowsBy,
  useSaveChanges,
} from '../../../shared/hooks';
import type { Milestone, Project } from '../../../types';
import { calculateUnscheduledAmount } from '../utils/milestones';

export function useProjectMilestones(project: Project) {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const saveChanges = useSaveChanges();
  const company = useCompany();
  const getQuote = useRowLookup('quotes');
  const variations = useRowsBy('quotes', 'project_id', project.id);
  const invoices = useRowsBy('invoices', 'project_id', project.id);
  const milestones = useRowsBy('milestones', 'project_id', project.id);
  const originalQuote = getQuote(project.quote_id);

  const redraftInvoice = (milestone: Milestone) => {
    // Two users who draft again offline derive the same ID, so the server accepts only one invoice.
    const voidCount = invoices.filter(
      invoice => invoice.status === 'void',
    ).length;
    const invoiceId = buildNaturalId(milestone.id, String(voidCount));
    return saveChanges(
      [
        buildInsert('invoices', {
          id: invoiceId,
          customer_id: project.customer_id,
          project_id: project.id,
          tax_rate: (getQuote(milestone.quote_id) ?? originalQuote ?? company)
            .tax_rate,
          lines: [
            {
              desc: `${milestone.label} – ${project.name}`,
              qty: '1',
              price: milestone.amount,
            },
          ],
        }),
        buildUpdate('milestones', milestone, { invoice_id: invoiceId }),
      ],
      { successMessage: t('quotes.milestones.drafted') },
    );
  };

  return {
    milestones: [...milestones].sort(
      (first, second) => first.sort_index - second.sort_index,
    ),
    quotes: originalQuote ? [originalQuote, ...variations] : variations,
    unscheduledAmount: calculateUnscheduledAmount(project, milestones),
    getInvoice: (milestone: Milestone) =>
      invoices.find(invoice => invoice.id === milestone.invoice_id),
    canRead: permissions.can('read', 'milestones'),
    canEdit: permissions.can('update', 'milestones'),
    canAddVariation:
      permissions.can('insert', 'quotes') && project.status !== 'cancelled',
    redraftInvoice: permissions.can('insert', 'invoices')
      ? redraftInvoice
      : undefined,
  };
}
