export { ProjectCard } from './components/ProjectCard';
export { projectRoutes } from './routes';
