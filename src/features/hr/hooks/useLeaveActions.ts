import { useTranslation } from 'react-i18next';
import { isLeavePending, overlapsRange } from '../../../domain/leave';
import { isAdmin } from '../../../domain/users';
import { buildDelete, buildUpdate } from '../../../services/sync';
import {
  useCloseScreen,
  useConfirm,
  useFormatter,
  usePermissions,
  useRowsBy,
  useSaveChanges,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { LeaveRequest } from '../../../types';
import { formatLeaveRange } from '../utils/leaveLabels';
import { useOwnEmployee } from './useEmployees';

export function useLeaveActions(request: LeaveRequest) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const permissions = usePermissions();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const range = formatLeaveRange(request, useFormatter());
  const employeeRequests = useRowsBy(
    'leave_requests',
    'employee_id',
    request.employee_id,
  );
  const isOwnRequest = useOwnEmployee()?.id === request.employee_id;
  const canDecide =
    permissions.canAll('update', 'leave_requests') &&
    (!isOwnRequest || isAdmin(permissions));

  const confirmAction = (action: 'cancel' | 'withdraw' | 'delete') =>
    confirm({
      title: t(`hr.leave.${action}.title`, { range }),
      message: t(
        request.status === 'approved'
          ? 'hr.leave.clearsDays'
          : 'common.deleteMessage',
      ),
      icon: action === 'cancel' ? 'close-circle-outline' : 'trash-outline',
      tone: 'danger',
      confirmLabel: t(`hr.leave.${action}.confirm`),
      cancelLabel: t('hr.leave.keep'),
    });

  const decideRequest = (status: 'approved' | 'rejected') =>
    saveChanges([buildUpdate('leave_requests', request, { status })], {
      successMessage: t(`hr.leave.decided.${status}`),
    });

  const cancelApproval = async () =>
    (await confirmAction('cancel')) && decideRequest('rejected');

  const deleteRequest = async () => {
    if (
      (await confirmAction(canDecide ? 'delete' : 'withdraw')) &&
      (await saveChanges([buildDelete('leave_requests', request)]))
    ) {
      closeScreen();
    }
  };

  return {
    canDecide,
    canReverseRejection:
      request.status === 'rejected' &&
      !employeeRequests.some(other => overlapsRange(other, request)),
    canWithdraw: !canDecide && isOwnRequest && isLeavePending(request),
    decideRequest,
    cancelApproval,
    deleteRequest,
    openForm: () =>
      navigation.navigate('LeaveForm', { leaveRequestId: request.id }),
  };
}
