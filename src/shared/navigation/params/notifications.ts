export type NotificationParams = {
  Notifications: undefined;
};
