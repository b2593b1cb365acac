export { ProjectEquipmentRows } from './components/ProjectEquipmentRows';
export { SerialMatchesSection } from './components/SerialMatchesSection';
export { useOwnProjectTasks } from './hooks/useFieldAccess';
export { commissioningRoutes } from './routes';
