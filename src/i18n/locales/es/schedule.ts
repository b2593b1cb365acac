import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'Agenda',
  assign: 'Asignar',
  assignTask: 'Asignar {{title}}',
  assigned: 'Tarea asignada',
  checkedIn: 'Llegada a las {{time}}',
  notCheckedIn: 'Aún sin llegada',
  noCheckIn: 'Sin llegada',
  noTasks: 'Nada programado',
  tasks_one: '{{count}} tarea',
  tasks_other: '{{count}} tareas',
  backOn: 'Vuelve el {{date}}',
  empty: {
    title: 'Nada programado',
    message: 'Aquí aparecen las tareas de este día y quién las hace.',
  },
};
