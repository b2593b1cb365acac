import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../shared/components';
import { useOpenRecord, useRow } from '../../../shared/hooks';
import type { Invoice } from '../../../types';
import { getBillToName } from '../utils/invoiceLabels';

interface BillToSectionProps {
  invoice: Invoice;
}

export function BillToSection({ invoice }: BillToSectionProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const customer = useRow('customers', invoice.customer_id);
  const isDraft = invoice.status === 'draft';
  const address = isDraft ? customer?.billing_address : invoice.billing_address;
  return (
    <Section title={t('accounting.invoice.billTo')}>
      <RowGroup>
        <ListRow
          title={getBillToName(invoice, customer)}
          subtitle={
            address?.split('\n').join(', ') ??
            t('accounting.invoice.noBillingAddress')
          }
          subtitleColor={isDraft && !address ? 'warning' : undefined}
          onPress={() =>
            openRecord({ table: 'customers', id: invoice.customer_id })
          }
        />
      </RowGroup>
    </Section>
  );
}
