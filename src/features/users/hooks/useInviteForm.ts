import type { z } from 'zod';
import {
  useAppForm,
  useCloseScreen,
  useRowLookup,
  useRows,
} from '../../../shared/hooks';
import { zId, zInviteRequest, type Employee } from '../../../types';
import { useSendInvite } from './useSendInvite';

const inviteSchema = zInviteRequest
  .omit({ server_address: true })
  .extend({ employee_id: zId.nullable() });

export function isLinkableEmployee(employee: Employee): boolean {
  return !employee.user_id && !employee.archived_at;
}

export function useInviteForm(employeeId: string | undefined) {
  const closeScreen = useCloseScreen();
  const sendInvite = useSendInvite();
  const getEmployee = useRowLookup('employees');
  const hasLinkableEmployees = useRows('employees').some(isLinkableEmployee);
  const form = useAppForm(inviteSchema, {
    employee_id: employeeId ?? null,
    name: getEmployee(employeeId)?.name ?? null,
    email: null,
    role: 'technician',
  });
  const copyEmployeeName = (pickedId: string | null) => {
    const employee = getEmployee(pickedId);
    if (employee) {
      form.setValue('name', employee.name, { shouldValidate: true });
    }
  };
  const submitInvite = async (values: z.output<typeof inviteSchema>) => {
    await sendInvite({
      ...values,
      employee_id: values.employee_id ?? undefined,
    });
    closeScreen();
  };
  return { form, hasLinkableEmployees, copyEmployeeName, submitInvite };
}
