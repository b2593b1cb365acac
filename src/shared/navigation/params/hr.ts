import type { LeaveStatus } from '../../../types';

export type HrParams = {
  Hr:
    | { tab?: 'employees' | 'attendance' | 'leave'; leaveStatus?: LeaveStatus }
    | undefined;
  EmployeeDetail: { employeeId: string };
  EmployeeForm: { employeeId?: string } | undefined;
  LeaveDetail: { leaveRequestId: string };
  LeaveForm: { leaveRequestId?: string; employeeId?: string } | undefined;
  MyLeave: undefined;
};
