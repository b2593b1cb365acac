export type UserParams = {
  UserList: undefined;
  UserDetail: { userId: string };
  InviteUser: { employeeId?: string } | undefined;
};
