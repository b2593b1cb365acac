import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { countLeaveDays, validateLeaveRange } from '../../../domain/leave';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useRow,
  useRows,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zLeaveRequest } from '../../../types';
import { useOwnEmployee } from './useEmployees';

const leaveSchema = zLeaveRequest.pick({
  employee_id: true,
  from: true,
  to: true,
  reason: true,
});

export function useLeaveForm(params: StackParams['LeaveForm'] = {}) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const allRequests = useRows('leave_requests');
  const request = useRowSnapshot('leave_requests', params.leaveRequestId);
  const employee = useRow(
    'employees',
    request?.employee_id ?? params.employeeId,
  );
  const ownEmployee = useOwnEmployee();
  const form = useAppForm(
    leaveSchema.superRefine((values, context) => {
      const otherRequests = allRequests.filter(
        other =>
          other.employee_id === values.employee_id && other.id !== request?.id,
      );
      const code = validateLeaveRange(values, otherRequests);
      if (code) {
        const message = t(
          code === 'validation_failed'
            ? 'hr.leave.endsBeforeStart'
            : `errors.${code}`,
        );
        context.addIssue({ code: 'custom', path: ['to'], message });
      }
    }),
    {
      employee_id: employee?.id ?? null,
      from: null,
      to: null,
      reason: null,
      ...request,
    },
  );
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });

  // Picking the first day moves an unset or earlier last day along, and checks the new range.
  useEffect(() => {
    if (from) {
      const lastDay = form.getValues('to');
      form.setValue('to', lastDay && lastDay > from ? lastDay : from, {
        shouldValidate: true,
      });
    }
  }, [form, from]);

  const saveRequest = async (values: z.output<typeof leaveSchema>) => {
    const change = request
      ? buildUpdate('leave_requests', request, values)
      : buildInsert('leave_requests', values);
    await saveAndClose([change], {
      nextRoute:
        request || values.employee_id === ownEmployee?.id
          ? undefined
          : { name: 'LeaveDetail', params: { leaveRequestId: change.row.id } },
    });
  };

  return {
    form,
    saveRequest,
    employee,
    isOwnRequest: employee !== undefined && employee.id === ownEmployee?.id,
    isMissing: params.leaveRequestId !== undefined && !request,
    dayCount: from && to && from <= to ? countLeaveDays({ from, to }) : null,
  };
}
