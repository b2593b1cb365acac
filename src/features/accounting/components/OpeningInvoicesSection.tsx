import { useTranslation } from 'react-i18next';
import { sumDecimals } from '../../../domain/decimals';
import { isInvoicePosted } from '../../../domain/invoices';
import { compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import {
  AppText,
  Button,
  Card,
  ListTotalCard,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { InvoiceRow } from './InvoiceRow';

const OPENING_INVOICES: RowQuery<'invoices'> = {
  filter: invoice =>
    invoice.opening_number !== null && isInvoicePosted(invoice),
  compare: compareNewestFirst,
};

/** The section is not virtualized. The Invoices tab lists every row. */
const MAX_ROW_COUNT = 20;

/** The total of the opening invoices, to reconcile with the old system, and the latest entries. */
export function OpeningInvoicesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const invoices = useRows('invoices', OPENING_INVOICES);
  return (
    <Section title={t('accounting.opening.listTitle')}>
      <Card>
        <AppText color="secondaryText">
          {t('accounting.opening.explanation')}
        </AppText>
        <Button
          variant="secondary"
          icon="add"
          label={t('accounting.opening.add')}
          onPress={() => navigation.navigate('OpeningInvoiceForm')}
        />
      </Card>
      {invoices.length > 0 && (
        <>
          <ListTotalCard
            label={t('accounting.opening.total')}
            total={sumDecimals(invoices, invoice => invoice.total)}
            caption={t('accounting.invoices.count', { count: invoices.length })}
          />
          <RowGroup>
            {invoices.slice(0, MAX_ROW_COUNT).map(invoice => (
              <InvoiceRow key={invoice.id} invoice={invoice} showsCustomer />
            ))}
          </RowGroup>
        </>
      )}
    </Section>
  );
}
