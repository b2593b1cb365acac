export type SyncParams = {
  Sync: undefined;
  SyncRetry: { groupId: string };
};
