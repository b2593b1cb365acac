import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ListRow,
  StatusBadge,
} from '../../../shared/components';
import { useFormatter, useOpenRecord } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { joinLabels } from '../../../shared/utils';
import type { Invoice, Milestone } from '../../../types';
import { needsRedraft } from '../utils/milestones';
import { getPaymentTrigger } from '../utils/paymentTriggers';

interface MilestoneRowProps {
  milestone: Milestone;
  invoice: Invoice | undefined;
  canEdit: boolean;
  /** Undefined if the role cannot draft invoices. */
  onRedraft?(milestone: Milestone): Promise<unknown>;
}

/** Opens the milestone's invoice if it has one, and otherwise its form. */
export function MilestoneRow({
  milestone,
  invoice,
  canEdit,
  onRedraft,
}: MilestoneRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { formatMoney } = useFormatter();
  const openMilestone = () =>
    invoice
      ? openRecord({ table: 'invoices', id: invoice.id })
      : navigation.navigate('MilestoneForm', {
          projectId: milestone.project_id,
          milestoneId: milestone.id,
        });
  const trigger = t(`quotes.triggers.${getPaymentTrigger(milestone.stage)}`);
  const isUnlinked = needsRedraft(milestone);
  return (
    <View>
      <ListRow
        title={milestone.label}
        subtitle={
          isUnlinked
            ? t('quotes.milestones.invoiceRemoved')
            : joinLabels(invoice?.number, trigger)
        }
        subtitleColor={isUnlinked ? 'warning' : undefined}
        value={formatMoney(milestone.amount)}
        trailing={
          invoice ? (
            <StatusBadge enumName="InvoiceStatus" value={invoice.status} />
          ) : (
            <AppText variant="secondary">
              {t('quotes.milestones.unbilled')}
            </AppText>
          )
        }
        recordId={milestone.id}
        onPress={invoice || canEdit ? openMilestone : undefined}
      />
      {isUnlinked && onRedraft && (
        <View style={styles.redraft}>
          <Button
            variant="secondary"
            icon="receipt-outline"
            label={t('quotes.milestones.redraft')}
            onPress={() => onRedraft(milestone)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ redraft: { paddingBottom: spacing.md } });
