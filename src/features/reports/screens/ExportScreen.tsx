import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  Button,
  Card,
  EmptyState,
  Screen,
  ScrollBody,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter, usePermissions } from '../../../shared/hooks';
import { useAllowedRoutes, type ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { RangeChips } from '../components/RangeChips';
import { useExportScreen } from '../hooks/useExportScreen';
import { formatRange } from '../utils/cellFormats';

const PRESETS = ['allTime', 'thisMonth', 'thisYear'] as const;

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const permissions = usePermissions();
  const allowedRoutes = useAllowedRoutes();
  const { table } = route.params;
  const { title, selection, columnLabels, rowCount, isAllowed, shareExport } =
    useExportScreen(table);
  if (!isAllowed) {
    return <UnavailableScreen title={title} reason="forbidden" />;
  }
  const isImportable =
    (table === 'customers' || table === 'items') &&
    allowedRoutes.has('Import') &&
    permissions.can('insert', table);
  return (
    <Screen
      title={title}
      headerContent={<RangeChips presets={PRESETS} selection={selection} />}
      footer={
        rowCount > 0 && (
          <Button
            icon="share-outline"
            label={t('reports.shareCsv')}
            onPress={shareExport}
          />
        )
      }
    >
      <ScrollBody isRefreshable>
        {rowCount === 0 ? (
          <EmptyState
            icon="calendar-outline"
            tone="neutral"
            {...t(
              selection.preset === 'allTime'
                ? 'reports.exports.empty'
                : 'reports.empty',
              { returnObjects: true },
            )}
          />
        ) : (
          <>
            <Card style={styles.summary}>
              <AppText variant="secondary">
                {selection.preset === 'allTime'
                  ? t('reports.presets.allTime')
                  : formatRange(selection.range, formatter)}
              </AppText>
              <AppText variant="tabTitle">
                {t('reports.exports.recordCount', {
                  count: rowCount,
                  formattedCount: formatter.formatNumber(rowCount),
                })}
              </AppText>
              <AppText variant="secondary">{t('reports.exports.hint')}</AppText>
            </Card>
            <Section title={t('reports.exports.columns')}>
              <Card>
                <View style={styles.columns}>
                  {columnLabels.map(label => (
                    <Badge key={label} label={label} />
                  ))}
                </View>
              </Card>
            </Section>
          </>
        )}
        {isImportable && (
          <Button
            variant="text"
            label={t('reports.exports.importFile')}
            onPress={() => navigation.navigate('Import', { table })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
