import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChipBar,
  Screen,
  SearchBar,
  TabStrip,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { PurchaseOrderList } from '../../inventory';
import { ExpensesTab } from '../components/ExpensesTab';
import { InvoicesTab } from '../components/InvoicesTab';
import { PaymentsTab } from '../components/PaymentsTab';
import {
  ACCOUNTING_TABS,
  useAccountingFilters,
} from '../hooks/useAccountingFilters';
import { PERIODS } from '../hooks/usePeriodQuery';
import { INVOICE_FILTERS } from '../utils/invoiceFilters';

export function AccountingScreen({
  route,
  navigation,
}: ScreenProps<'Accounting'>) {
  const { t } = useTranslation();
  const { filters, selectTab, updateFilters, clearFilters } =
    useAccountingFilters(route.params);
  const { tab } = filters;
  const tabProps = { filters, onClearFilters: clearFilters };
  const chipBar =
    tab === 'invoices' ? (
      <ChipBar
        options={INVOICE_FILTERS.map(value => ({
          value,
          label: t(`accounting.filters.${value}`),
        }))}
        value={filters.invoiceFilter}
        onChange={invoiceFilter => updateFilters({ invoiceFilter })}
      />
    ) : (
      <ChipBar
        options={PERIODS.map(value => ({
          value,
          label: t(`accounting.filters.${value}`),
        }))}
        value={filters.period}
        onChange={period => updateFilters({ period })}
      />
    );
  return (
    <Screen
      title={t('accounting.title')}
      actions={
        <View style={styles.action}>
          <Button
            variant="text"
            icon="book-outline"
            label={t('accounting.books.title')}
            onPress={() => navigation.navigate('Books')}
          />
        </View>
      }
      headerContent={
        <>
          <TabStrip
            options={ACCOUNTING_TABS.map(value => ({
              value,
              label: t(`accounting.${value}.title`),
            }))}
            value={tab}
            onChange={selectTab}
          />
          {tab !== 'orders' && (
            <View key={tab} style={styles.filters}>
              <SearchBar
                placeholder={t(`accounting.${tab}.search`)}
                value={filters.query}
                onChange={query => updateFilters({ query })}
              />
              {chipBar}
            </View>
          )}
        </>
      }
    >
      {tab === 'invoices' && <InvoicesTab {...tabProps} />}
      {tab === 'payments' && <PaymentsTab {...tabProps} />}
      {tab === 'expenses' && <ExpensesTab {...tabProps} />}
      {tab === 'orders' && <PurchaseOrderList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: spacing.sm },
  filters: { paddingTop: spacing.md },
});
