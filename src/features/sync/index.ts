export { RoleChangeDialog } from './components/RoleChangeDialog';
export { useConflictToasts } from './hooks/useConflictToasts';
export { useSyncNow } from './hooks/useSyncNow';
export { syncRoutes } from './routes';
export { InitialSyncScreen } from './screens/InitialSyncScreen';
export { UnreadableStorageScreen } from './screens/UnreadableStorageScreen';
