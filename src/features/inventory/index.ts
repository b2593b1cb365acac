export { ItemRow } from './components/ItemRow';
export { ProjectMaterialsSection } from './components/ProjectMaterialsSection';
export { PurchaseOrderList } from './components/PurchaseOrderList';
export { PurchaseOrderRow } from './components/PurchaseOrderRow';
export { TaskMaterialsSection } from './components/TaskMaterialsSection';
export { useSearchedItems } from './hooks/useSearchedItems';
export { useReorderSuggestions } from './hooks/useReorderList';
export { inventoryRoutes } from './routes';
