export { ProjectCard } from './components/ProjectCard';
export { useProjectSearch } from './hooks/useProjectList';
export { projectRoutes } from './routes';
