export { AssigneeSheet } from './components/AssigneeSheet';
export { ChecklistField } from './components/ChecklistEditor';
export { TaskCard } from './components/TaskCard';
export { TaskRow } from './components/TaskRow';
export { useLeaveLookup } from './hooks/useLeaveLookup';
export { useMyTasks } from './hooks/useMyTasks';
export { useOverdueTasks } from './hooks/useOverdueTasks';
export { taskRoutes } from './routes';
