import type { templates as english } from '../en/templates';

export const templates: typeof english = {
  title: 'Plantillas',
  add: 'Añadir plantilla',
  purpose:
    'Una plantilla da a un proyecto nuevo sus tareas, fechas y listas de control.',
  emptyTitle: 'Añade tu primera plantilla',
  newTitle: 'Nueva plantilla',
  editTitle: 'Editar plantilla',
  editHint: 'Los cambios solo afectan a los proyectos nuevos.',
  copy: 'Hacer una copia',
  copyName: '{{name}} (copia)',
  deleteMessage: 'Los proyectos creados con ella conservan sus tareas.',
  tasks_one: '{{count}} tarea',
  tasks_other: '{{count}} tareas',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  steps_one: '{{count}} paso',
  steps_other: '{{count}} pasos',
  day: 'Día {{day}}',
  addTask: 'Añadir tarea',
  removeTask: 'Quitar tarea',
  untitledTask: 'Nueva tarea',
  fields: {
    name: 'Nombre de la plantilla',
    stage: 'Fase',
    due_offset_days: 'Vence',
  },
  daysAfterStart: 'días tras el inicio',
};
