export type HrParams = {
  Hr: { tab?: 'employees' | 'attendance' | 'leave' } | undefined;
  EmployeeDetail: { employeeId: string };
  LeaveDetail: { leaveRequestId: string };
  MyLeave: undefined;
};
