import { useTranslation } from 'react-i18next';
import type { SheetOption } from '../../../shared/components';
import { describeTemplate } from '../utils/describeTemplate';
import { useTemplates } from './useTemplates';

export function useTemplateOptions(): SheetOption[] {
  const { t } = useTranslation();
  return useTemplates().map(template => ({
    value: template.id,
    label: template.name,
    description: describeTemplate(template, t),
  }));
}
