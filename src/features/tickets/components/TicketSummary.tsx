import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  CallButton,
  Card,
  ListRow,
  PendingMark,
  ProjectLinkRow,
  RowGroup,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { Ticket } from '../../../types';
import { AssigneeRow } from './AssigneeRow';
import { StatusSteps } from './StatusSteps';

interface TicketSummaryProps {
  ticket: Ticket;
  onAssign?(userId: string): unknown;
}

export function TicketSummary({ ticket, onAssign }: TicketSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const customer = useRow('customers', ticket.customer_id);
  const project = useRow('projects', ticket.project_id);
  const phone = customer?.phone;
  return (
    <>
      <Card>
        <AppText role="heading" variant="title">
          {ticket.subject}
        </AppText>
        <View style={styles.metadata}>
          <Badge
            label={t(`tickets.priorities.${ticket.priority}`)}
            tone={ticket.priority === 'high' ? 'warning' : 'neutral'}
          />
          <AppText variant="secondary">
            {t('tickets.opened', { time: formatDateTime(ticket.created_at) })}
          </AppText>
          <PendingMark recordId={ticket.id} />
        </View>
        {ticket.description && (
          <AppText selectable>{ticket.description}</AppText>
        )}
        <StatusSteps status={ticket.status} />
      </Card>
      <RowGroup>
        {customer && (
          <ListRow
            icon="person-outline"
            title={customer.name}
            subtitle={customer.site_address ?? phone ?? customer.email}
            action={
              phone && (
                <CallButton label={t('customers.actions.call')} phone={phone} />
              )
            }
            onPress={() =>
              navigation.navigate('CustomerDetail', { customerId: customer.id })
            }
          />
        )}
        {project && <ProjectLinkRow project={project} />}
        <AssigneeRow assigneeId={ticket.assignee_id} onAssign={onAssign} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
