import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { CreditNote } from '../../../types';
import type { AmountKind } from '../utils/invoiceFilters';
import { getBillToName, getCreditNoteTitle } from '../utils/invoiceLabels';

interface CreditNoteRowProps {
  note: CreditNote;
  amountKind: AmountKind;
}

export const CreditNoteRow = memo(
  ({ note, amountKind }: CreditNoteRowProps) => {
    const { t } = useTranslation();
    const { formatDate, formatMoney } = useFormatter();
    const navigation = useAppNavigation();
    const amount = amountKind === 'subtotal' ? note.subtotal : note.total;
    return (
      <ListRow
        title={getBillToName(useRow('invoices', note.invoice_id))}
        subtitle={joinLabels(
          getCreditNoteTitle(note, t),
          formatDate(note.date),
        )}
        value={formatMoney(`-${amount}`)}
        trailing={
          <Badge tone="violet" label={t('enums.TableName.credit_notes')} />
        }
        recordId={note.id}
        onPress={() =>
          navigation.navigate('InvoiceDetail', { invoiceId: note.invoice_id })
        }
      />
    );
  },
);
