export { InvoiceRow } from './components/InvoiceRow';
export { ProjectBudgetCard } from './components/ProjectBudgetCard';
export { ProjectCostsSection } from './components/ProjectCostsSection';
export { useSearchedInvoices } from './hooks/useInvoiceList';
export { accountingRoutes } from './routes';
