export { useDefaultLanguage } from './hooks/useDefaultLanguage';
export { settingsRoutes } from './routes';
