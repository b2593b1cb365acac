import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useRowSnapshot,
  useSaveAndClose,
  type FormDraft,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zProjectTemplate } from '../../../types';
import { compareTemplateTasks } from '../utils/templatePlans';

const templateSchema = zProjectTemplate.pick({ name: true, tasks: true });

export type TemplateFormValues = z.output<typeof templateSchema>;

export function useTemplateForm(params: StackParams['TemplateForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const source = useRowSnapshot('project_templates', params?.templateId);
  const template = params?.isCopy ? undefined : source;
  const copyName = source && t('templates.copyName', { name: source.name });
  const form = useAppForm(templateSchema, {
    name: template?.name ?? copyName ?? null,
    tasks: (source?.tasks ?? []) as FormDraft<TemplateFormValues>['tasks'],
  });
  const taskArray = useFieldArray({ control: form.control, name: 'tasks' });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  const addTask = () => {
    const lastTask = form.getValues('tasks').at(-1);
    taskArray.append({
      title: null,
      stage: lastTask?.stage ?? 'survey',
      due_offset_days: lastTask?.due_offset_days ?? 0,
      checklist: [],
    });
    setExpandedIndex(taskArray.fields.length);
  };
  const removeTask = (index: number) => {
    taskArray.remove(index);
    setExpandedIndex(null);
  };
  const toggleTask = (index: number) =>
    setExpandedIndex(index === expandedIndex ? null : index);

  const saveTemplate = async ({ name, tasks }: TemplateFormValues) => {
    const values = { name, tasks: [...tasks].sort(compareTemplateTasks) };
    const change = template
      ? buildUpdate('project_templates', template, values)
      : buildInsert('project_templates', values);
    await saveAndClose([change]);
  };
  return {
    form,
    isNew: !template,
    isMissing: params !== undefined && !source,
    taskKeys: taskArray.fields.map(field => field.id),
    expandedIndex,
    addTask,
    removeTask,
    toggleTask,
    saveTemplate,
  };
}
