export type UserParams = {
  UserList: undefined;
  InviteUser: undefined;
};
