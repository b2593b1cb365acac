import { useTranslation } from 'react-i18next';
import { isLeavePending } from '../../../domain/leave';
import {
  ActionMenu,
  buildDeleteAction,
  buildEditAction,
  Button,
  Columns,
  Notice,
  RecordGate,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { LeaveRequest } from '../../../types';
import { ConcurrentLeaveSection } from '../components/ConcurrentLeaveSection';
import { LeaveSummary } from '../components/LeaveSummary';
import { useLeaveActions } from '../hooks/useLeaveActions';

export function LeaveDetailScreen({ route }: ScreenProps<'LeaveDetail'>) {
  return (
    <RecordGate table="leave_requests" id={route.params.leaveRequestId}>
      {request => <LeaveDetail request={request} />}
    </RecordGate>
  );
}

interface LeaveDetailProps {
  request: LeaveRequest;
}

function LeaveDetail({ request }: LeaveDetailProps) {
  const { t } = useTranslation();
  const leave = useLeaveActions(request);
  const title = t('enums.TableName.leave_requests');
  const readsAllLeave = usePermissions().canAll('read', 'leave_requests');
  const decisionButtons = leave.canDecide && isLeavePending(request) && (
    <Columns>
      <Button
        variant="dangerSecondary"
        label={t('hr.leave.reject')}
        onPress={() => leave.decideRequest('rejected')}
      />
      <Button
        icon="checkmark"
        label={t('hr.leave.approve')}
        onPress={() => leave.decideRequest('approved')}
      />
    </Columns>
  );
  return (
    <Screen
      title={title}
      actions={
        leave.canDecide && (
          <ActionMenu
            title={title}
            actions={[
              request.status !== 'rejected' &&
                buildEditAction(leave.openForm, t),
              request.status === 'approved' && {
                label: t('hr.leave.cancel.confirm'),
                icon: 'close-circle-outline',
                onPress: leave.cancelApproval,
              },
              leave.canReverseRejection && {
                label: t('hr.leave.approve'),
                icon: 'checkmark',
                onPress: () => leave.decideRequest('approved'),
              },
              buildDeleteAction(leave.deleteRequest, t),
            ]}
          />
        )
      }
      footer={
        leave.canWithdraw ? (
          <Button
            variant="dangerSecondary"
            label={t('hr.leave.withdraw.action')}
            onPress={leave.deleteRequest}
          />
        ) : (
          decisionButtons
        )
      }
    >
      <ScrollBody isRefreshable>
        <LeaveSummary request={request} />
        {leave.canWithdraw && (
          <Notice
            tone="primary"
            icon="time-outline"
            message={t(
              readsAllLeave
                ? 'errors.own_leave_decision'
                : 'hr.leave.awaitingDecision',
            )}
          />
        )}
        {readsAllLeave && <ConcurrentLeaveSection request={request} />}
      </ScrollBody>
    </Screen>
  );
}
