import { useTranslation } from 'react-i18next';
import { groupItems } from '../../../domain/collections';
import {
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  type IconName,
} from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { ExportTable } from '../../../shared/navigation/params/reports';
import { listAllowedReports, REPORT_DEFINITIONS } from '../definitions';
import { listAllowedExports } from '../utils/exportFiles';

const EXPORT_ICONS: Record<ExportTable, IconName> = {
  customers: 'people-outline',
  items: 'cube-outline',
  stock_movements: 'swap-vertical-outline',
  purchase_orders: 'cart-outline',
  invoices: 'receipt-outline',
  credit_notes: 'document-text-outline',
  payments: 'cash-outline',
  refunds: 'arrow-undo-outline',
  expenses: 'wallet-outline',
  attendance: 'calendar-outline',
};

export function ReportListScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const reportSections = groupItems(
    listAllowedReports(permissions),
    reportId => REPORT_DEFINITIONS[reportId].section,
  );
  const exportTables = listAllowedExports(permissions);
  return (
    <Screen title={t('reports.title')}>
      <ScrollBody>
        {[...reportSections].map(([section, reportIds]) => (
          <Section key={section} title={t(`reports.sections.${section}`)}>
            <RowGroup>
              {reportIds.map(reportId => (
                <ListRow
                  key={reportId}
                  title={t(`reports.${reportId}.title`)}
                  subtitle={t(`reports.${reportId}.subtitle`)}
                  icon={REPORT_DEFINITIONS[reportId].icon}
                  tone={REPORT_DEFINITIONS[reportId].tone}
                  onPress={() => navigation.navigate('Report', { reportId })}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {exportTables.length > 0 && (
          <Section title={t('reports.sections.exports')}>
            <RowGroup>
              {exportTables.map(table => (
                <ListRow
                  key={table}
                  title={t(`reports.tables.${table}`)}
                  icon={EXPORT_ICONS[table]}
                  tone="neutral"
                  onPress={() => navigation.navigate('Export', { table })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
