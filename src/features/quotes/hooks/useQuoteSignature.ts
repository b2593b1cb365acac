import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useCompany,
  useRow,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zName, zSignature } from '../../../types';

const signatureSchema = z.object({ signer_name: zName, signature: zSignature });

export function useQuoteSignature(quoteId: string) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  // The customer signs the version that they were shown. The server rejects the signature if its total has changed.
  const quote = useRowSnapshot('quotes', quoteId);
  const customer = useRow('customers', quote?.customer_id);
  const form = useAppForm(signatureSchema, {
    signer_name: customer?.name ?? null,
    signature: null,
  });

  const signQuote = async (values: z.output<typeof signatureSchema>) => {
    const change =
      quote &&
      buildUpdate(
        'quotes',
        quote,
        { ...values, status: 'won' },
        { preconditions: ['total'] },
      );
    if (change) {
      await saveAndClose([change], {
        successMessage: t('quotes.signing.saved'),
      });
    }
  };
  return { quote, companyName: useCompany().name, form, signQuote };
}
