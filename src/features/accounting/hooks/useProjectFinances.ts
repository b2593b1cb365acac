import { useMemo } from 'react';
import {
  calculateMargin,
  calculateProjectBilling,
  calculateProjectCosts,
  type ProjectCosts,
} from '../../../domain/projectCosts';
import { usePermissions, useRows, useRowsBy } from '../../../shared/hooks';
import type { Project } from '../../../types';
import { compareInvoices, compareLatestDateFirst } from '../utils/ordering';

/** Returns null for a role that cannot read project costs. */
export function useProjectCosts(project: Project): ProjectCosts | null {
  const expenses = useRowsBy('expenses', 'project_id', project.id);
  const canReadCosts = usePermissions().canReadField(
    'projects',
    'material_cost',
  );
  return canReadCosts ? calculateProjectCosts(project, expenses) : null;
}

/** costs, billing and margin are each null for a role that cannot read their inputs. */
export function useProjectFinances(project: Project) {
  const costs = useProjectCosts(project);
  const expenses = useRowsBy('expenses', 'project_id', project.id);
  const invoices = useRowsBy('invoices', 'project_id', project.id);
  const allCreditNotes = useRows('credit_notes');
  const creditNotes = useMemo(() => {
    const invoiceIds = new Set(invoices.map(invoice => invoice.id));
    return allCreditNotes.filter(note => invoiceIds.has(note.invoice_id));
  }, [invoices, allCreditNotes]);
  const billing = usePermissions().can('read', 'invoices')
    ? calculateProjectBilling(project, { invoices, creditNotes })
    : null;
  return {
    costs,
    billing,
    margin: billing && costs && calculateMargin(billing, costs),
    invoices: [...invoices].sort(compareInvoices),
    expenses: [...expenses].sort(compareLatestDateFirst),
  };
}
