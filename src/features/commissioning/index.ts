export { ProjectEquipmentRows } from './components/ProjectEquipmentRows';
export { SerialMatchesSection } from './components/SerialMatchesSection';
export { commissioningRoutes } from './routes';
