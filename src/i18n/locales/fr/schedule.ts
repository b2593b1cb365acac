import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  title: 'Planning',
  assign: 'Attribuer',
  assignTask: 'Attribuer {{title}}',
  assigned: 'Tâche attribuée',
  checkedIn: 'Pointage à {{time}}',
  notCheckedIn: 'Pas encore de pointage',
  noCheckIn: 'Aucun pointage',
  noTasks: 'Rien de prévu',
  tasks_one: '{{count}} tâche',
  tasks_other: '{{count}} tâches',
  backOn: 'Retour le {{date}}',
  empty: {
    title: 'Rien de prévu',
    message: 'Les tâches de ce jour apparaissent ici, avec leurs responsables.',
  },
};
