import type { TFunction } from 'i18next';
import { joinLabels } from '../../../shared/utils';
import type { ProjectTemplate } from '../../../types';
import { countTemplateDays } from './templatePlans';

/** Returns the size of template, such as "19 tasks · 56 days". */
export function describeTemplate(
  template: ProjectTemplate,
  t: TFunction,
): string {
  return joinLabels(
    t('templates.tasks', { count: template.tasks.length }),
    t('templates.days', { count: countTemplateDays(template) }),
  );
}
