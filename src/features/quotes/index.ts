export { ProjectMilestonesSection } from './components/ProjectMilestonesSection';
export { QuoteRow } from './components/QuoteRow';
export { quoteRoutes } from './routes';
