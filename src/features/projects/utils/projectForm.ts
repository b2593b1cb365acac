import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { zId, zName, zProject } from '../../../types';

const projectFields = zProject
  .pick({
    customer_id: true,
    site_address: true,
    system_kwp: true,
    panel_count: true,
    inverter_model: true,
    start_date: true,
    target_date: true,
    budget: true,
    manager_id: true,
  })
  .extend({ name: zName.nullable(), templateId: zId.nullable() });

export type ProjectFormValues = z.output<typeof projectFields>;

export function buildProjectSchema(t: TFunction) {
  return projectFields
    .refine(
      ({ start_date, target_date }) =>
        !start_date || !target_date || start_date <= target_date,
      {
        path: ['target_date'],
        message: t('projects.form.targetBeforeStart'),
        when: () => true,
      },
    )
    .refine(({ templateId, start_date }) => !templateId || start_date, {
      path: ['start_date'],
      message: t('projects.form.startRequired'),
      when: () => true,
    });
}
