export type HrParams = {
  Hr: { tab?: 'employees' | 'attendance' | 'leave' } | undefined;
  EmployeeDetail: { employeeId: string };
  EmployeeForm: { employeeId?: string } | undefined;
  LeaveDetail: { leaveRequestId: string };
  LeaveForm: { leaveRequestId?: string; employeeId?: string } | undefined;
  MyLeave: undefined;
};
