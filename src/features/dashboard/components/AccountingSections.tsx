import { useTranslation } from 'react-i18next';
import { useOpenRows } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { InvoiceRow } from '../../accounting';
import { useOverdueInvoices } from '../hooks/useOverdueInvoices';
import { DRAFT_INVOICES } from '../utils/queries';
import { TILES } from '../utils/tiles';
import { PreviewSection } from './PreviewSection';

export function OverdueInvoicesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.overdueInvoices')}
      items={useOverdueInvoices()}
      renderRow={invoice => (
        <InvoiceRow invoice={invoice} amountKind="balance" showsCustomer />
      )}
      maxRowCount={5}
      emptyMessage={t('dashboard.empty.overdueInvoices')}
      onSeeAll={() => TILES.overdueInvoices.openList(navigation)}
    />
  );
}

export function DraftInvoicesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.draftInvoices')}
      items={useOpenRows('invoices', DRAFT_INVOICES)}
      renderRow={invoice => <InvoiceRow invoice={invoice} showsCustomer />}
      onSeeAll={() => TILES.draftInvoices.openList(navigation)}
    />
  );
}
