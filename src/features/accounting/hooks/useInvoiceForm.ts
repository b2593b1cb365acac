import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import { requireNonNegativeTotal } from '../../../shared/components';
import {
  useAppForm,
  useCompany,
  useRow,
  useRowLookup,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { showToast } from '../../../shared/utils';
import { zInvoice, type Project } from '../../../types';
import { requireOrderedDates } from '../utils/invoiceSchemas';
import { usePostingDateSchema } from './usePostingDateSchema';

const invoiceSchema = zInvoice.pick({
  customer_id: true,
  project_id: true,
  lines: true,
  tax_rate: true,
  issue_date: true,
  due_date: true,
});

export function useInvoiceForm(params: StackParams['InvoiceForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const company = useCompany();
  const getProject = useRowLookup('projects');
  const snapshot = useRowSnapshot('invoices', params?.invoiceId);
  const currentInvoice = useRow('invoices', params?.invoiceId);
  const source =
    useRowSnapshot('invoices', params?.sourceInvoiceId) ?? snapshot;
  const schema = invoiceSchema.extend({
    issue_date: usePostingDateSchema().nullable(),
  });
  const form = useAppForm(
    requireOrderedDates(requireNonNegativeTotal(schema, t), t),
    {
      customer_id:
        source?.customer_id ??
        params?.customerId ??
        getProject(params?.projectId)?.customer_id ??
        null,
      project_id: source?.project_id ?? params?.projectId ?? null,
      lines:
        source?.lines.map(line => ({
          ...line,
          item_id: line.item_id ?? null,
        })) ?? [],
      tax_rate: source?.tax_rate ?? company.tax_rate,
      issue_date: snapshot?.issue_date ?? null,
      due_date: snapshot?.due_date ?? null,
    },
  );
  const customerId = useWatch({ control: form.control, name: 'customer_id' });

  const isCustomerProject = useCallback(
    (project: Project) => !customerId || project.customer_id === customerId,
    [customerId],
  );
  const clearUnrelatedProject = (pickedCustomerId: string | null) => {
    if (
      getProject(form.getValues('project_id'))?.customer_id !== pickedCustomerId
    ) {
      form.setValue('project_id', null);
    }
  };
  const fillProjectCustomer = (projectId: string | null) => {
    const project = getProject(projectId);
    if (project) {
      form.setValue('customer_id', project.customer_id, {
        shouldValidate: true,
      });
    }
  };

  const saveDraft = async (values: z.output<typeof invoiceSchema>) => {
    if (currentInvoice && currentInvoice.status !== 'draft') {
      return showToast('error', t('errors.not_editable'));
    }
    // A draft that was deleted while the form was open is saved as a new one, so nothing typed is lost.
    const change =
      snapshot && currentInvoice
        ? buildUpdate('invoices', snapshot, values)
        : buildInsert('invoices', values);
    await saveAndClose([change], {
      nextRoute:
        change.op === 'update'
          ? undefined
          : { name: 'InvoiceDetail', params: { invoiceId: change.row.id } },
    });
  };

  return {
    form,
    paymentTermsDays: company.payment_terms_days,
    isCustomerProject,
    clearUnrelatedProject,
    fillProjectCustomer,
    saveDraft,
  };
}
