import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canManageProjects } from '../../../domain/projects';
import {
  Card,
  DateField,
  NamedRecordField,
  NumberField,
} from '../../../shared/components';
import { useRow, type AppForm } from '../../../shared/hooks';
import { getTemplateEndDate, TemplateField } from '../../templates';
import type { ProjectFormValues } from '../utils/projectForm';

/** Keeps target_date at the end of the chosen template, unless the user has picked another date. */
function useTemplateTargetDate({
  control,
  getValues,
  setValue,
}: AppForm<ProjectFormValues>): void {
  const [templateId, startDate] = useWatch({
    control,
    name: ['templateId', 'start_date'],
  });
  const template = useRow('project_templates', templateId);
  const endDate =
    template && startDate ? getTemplateEndDate(template, startDate) : null;
  const previousEndDateRef = useRef(endDate);
  useEffect(() => {
    if (getValues('target_date') === previousEndDateRef.current) {
      setValue('target_date', endDate);
    }
    previousEndDateRef.current = endDate;
  }, [endDate, getValues, setValue]);
}

interface ProjectPlanFieldsProps {
  form: AppForm<ProjectFormValues>;
  offersTemplate: boolean;
}

/** The template, dates, manager and budget. */
export function ProjectPlanFields({
  form,
  offersTemplate,
}: ProjectPlanFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  useTemplateTargetDate(form);
  return (
    <Card>
      {offersTemplate && (
        <TemplateField
          isOptional
          control={control}
          name="templateId"
          label={t('enums.TableName.project_templates')}
          placeholder={t('projects.form.noTemplate')}
        />
      )}
      <DateField
        isOptional
        control={control}
        name="start_date"
        label={t('fields.start_date')}
      />
      <DateField
        isOptional
        control={control}
        name="target_date"
        label={t('projects.fields.target_date')}
      />
      <NamedRecordField
        isOptional
        control={control}
        name="manager_id"
        table="users"
        filter={canManageProjects}
        label={t('projects.fields.manager_id')}
      />
      <NumberField
        isOptional
        control={control}
        name="budget"
        kind="money"
        label={t('projects.fields.budget')}
        hint={t('projects.form.budgetHint')}
      />
    </Card>
  );
}
