import { useCallback } from 'react';
import type { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useFormatter,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import { zEmployee, type User } from '../../../types';
import { useEmployees } from './useEmployees';

const employeeSchema = zEmployee.pick({
  name: true,
  position: true,
  phone: true,
  join_date: true,
  user_id: true,
});

export function useEmployeeForm(employeeId: string | undefined) {
  const saveAndClose = useSaveAndClose();
  const employees = useEmployees();
  const employee = useRowSnapshot('employees', employeeId);
  const form = useAppForm(employeeSchema, {
    name: null,
    position: null,
    phone: null,
    join_date: useFormatter().today,
    user_id: null,
    ...employee,
  });
  const isUserLinkable = useCallback(
    (user: User) =>
      !employees.some(
        other => other.user_id === user.id && other.id !== employeeId,
      ),
    [employees, employeeId],
  );

  const saveEmployee = async (values: z.output<typeof employeeSchema>) => {
    const change = employee
      ? buildUpdate('employees', employee, values)
      : buildInsert('employees', values);
    await saveAndClose([change]);
  };

  return {
    form,
    saveEmployee,
    isUserLinkable,
    isMissing: employeeId !== undefined && !employee,
  };
}
