import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import {
  buildInsert,
  buildUpdate,
  type RowQuery,
} from '../../../services/sync';
import {
  useAppForm,
  useCompany,
  useCurrentUser,
  useFormatter,
  useRow,
  useRowLookup,
  useRows,
  useRowSnapshot,
  useSaveAndClose,
  type AppForm,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import {
  buildQuoteDraft,
  buildQuoteSchema,
  deriveSystem,
  type QuoteValues,
} from '../utils/quoteForm';

const NEWEST_SYSTEM_QUOTES: RowQuery<'quotes'> = {
  filter: quote => quote.project_id === null,
  compare: compareNewestFirst,
};

/** Keeps field equal to derivedValue, until the user types a value of their own. */
function useDerivedField(
  form: AppForm<QuoteValues>,
  field: 'panel_count' | 'inverter_model',
  derivedValue: string | number | null,
) {
  const previousValueRef = useRef(derivedValue);
  useEffect(() => {
    if (
      derivedValue !== previousValueRef.current &&
      form.getValues(field) === previousValueRef.current
    ) {
      form.setValue(field, derivedValue);
    }
    previousValueRef.current = derivedValue;
  }, [form, field, derivedValue]);
}

export function useQuoteForm({
  quoteId,
  customerId,
  projectId,
  sourceQuoteId,
}: StackParams['QuoteForm'] = {}) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const getCustomer = useRowLookup('customers');
  const getItem = useRowLookup('items');
  const source = useRowSnapshot('quotes', quoteId ?? sourceQuoteId);
  const project = useRow('projects', source?.project_id ?? projectId);
  const draft = buildQuoteDraft(
    {
      source,
      isCopy: quoteId === undefined,
      latestQuote: useRows('quotes', NEWEST_SYSTEM_QUOTES)[0],
      customer: getCustomer(customerId),
      project,
      company: useCompany(),
      userId: useCurrentUser().id,
      today: useFormatter().today,
      getItem,
    },
    t,
  );
  const form = useAppForm(buildQuoteSchema(t), draft);
  const [selectedCustomerId, lines] = useWatch({
    control: form.control,
    name: ['customer_id', 'lines'],
  });
  const system = deriveSystem(lines, getItem);
  useDerivedField(form, 'panel_count', project ? null : system.panel_count);
  useDerivedField(
    form,
    'inverter_model',
    project ? null : system.inverter_model,
  );

  const fillSiteAddress = (id: string | null) =>
    form.setValue('site_address', getCustomer(id)?.site_address ?? null);

  const saveQuote = async (values: QuoteValues) => {
    const change =
      quoteId && source
        ? buildUpdate('quotes', source, values)
        : buildInsert('quotes', values);
    await saveAndClose([change], {
      nextRoute: quoteId
        ? undefined
        : { name: 'QuoteDetail', params: { quoteId: change.row.id } },
    });
  };

  return {
    form,
    customer: getCustomer(selectedCustomerId),
    project,
    isMissing: quoteId !== undefined && !source,
    canPickCustomer: !quoteId && !project,
    fillSiteAddress,
    saveQuote,
  };
}
