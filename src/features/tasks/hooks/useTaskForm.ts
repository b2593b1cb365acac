import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { listMemberIds } from '../../../domain/tasks';
import { buildInsert, buildUpdate, createId } from '../../../services/sync';
import {
  useAppForm,
  useRow,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zTask, type Project } from '../../../types';
import {
  buildChecklistChanges,
  convertToStep,
  type ChecklistStep,
} from '../utils/checklistChanges';
import { useChecklist } from './useChecklist';

const taskSchema = zTask
  .pick({
    title: true,
    stage: true,
    due_date: true,
    assignee_id: true,
    crew_ids: true,
    site: true,
    instructions: true,
  })
  .extend({ checklist: z.array(z.custom<ChecklistStep>()) });

export function useTaskForm(
  project: Project,
  { taskId, ticketId }: StackParams['TaskForm'],
) {
  const task = useRowSnapshot('tasks', taskId);
  const ticket = useRow('tickets', ticketId);
  const [taskKey] = useState(() => ({
    id: taskId ?? createId(),
    project_id: project.id,
  }));
  const [storedItems] = useState(useChecklist(taskKey).map(({ item }) => item));
  const saveAndClose = useSaveAndClose();
  const form = useAppForm(taskSchema, {
    title: ticket?.subject ?? null,
    stage: project.stage,
    due_date: null,
    assignee_id: null,
    crew_ids: [],
    site: project.site_address,
    instructions: ticket?.description ?? null,
    ...task,
    checklist: storedItems.map(convertToStep),
  });
  const [dueDate, assigneeId, crewIds] = useWatch({
    control: form.control,
    name: ['due_date', 'assignee_id', 'crew_ids'],
  });

  const saveTask = async ({
    checklist,
    ...fields
  }: z.output<typeof taskSchema>) => {
    const values = {
      ...fields,
      crew_ids: fields.crew_ids.filter(userId => userId !== fields.assignee_id),
    };
    const changes = [
      task
        ? buildUpdate('tasks', task, values)
        : buildInsert('tasks', { ...values, ...taskKey, ticket_id: ticketId }),
      ...buildChecklistChanges(taskKey, storedItems, checklist),
    ];
    await saveAndClose(changes, { group: { table: 'tasks', id: taskKey.id } });
  };

  return {
    form,
    dueDate,
    assigneeId,
    memberIds: listMemberIds({ assignee_id: assigneeId, crew_ids: crewIds }),
    canEditChecklist: task?.status !== 'done',
    saveTask,
  };
}
