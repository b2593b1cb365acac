export { syncRoutes } from './routes';
export { InitialSyncScreen } from './screens/InitialSyncScreen';
