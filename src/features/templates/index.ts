export { ApplyTemplateSheet } from './components/ApplyTemplateSheet';
export { TemplateField } from './components/TemplateField';
export { useTemplates } from './hooks/useTemplates';
export { templateRoutes } from './routes';
export {
  buildTemplateChanges,
  getTemplateEndDate,
  suggestTemplate,
} from './utils/templatePlans';
