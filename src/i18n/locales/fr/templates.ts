import type { templates as english } from '../en/templates';

export const templates: typeof english = {
  title: 'Modèles',
  add: 'Ajouter un modèle',
  purpose:
    'Un modèle fournit à un nouveau projet ses tâches, échéances et listes de contrôle.',
  emptyTitle: 'Ajoutez votre premier modèle',
  newTitle: 'Nouveau modèle',
  editTitle: 'Modifier le modèle',
  editHint: 'Les changements ne concernent que les nouveaux projets.',
  copy: 'Créer une copie',
  copyName: '{{name}} (copie)',
  deleteMessage: 'Les projets créés avec ce modèle gardent leurs tâches.',
  tasks_one: '{{count}} tâche',
  tasks_other: '{{count}} tâches',
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
  steps_one: '{{count}} point',
  steps_other: '{{count}} points',
  day: 'Jour {{day}}',
  addTask: 'Ajouter une tâche',
  removeTask: 'Retirer la tâche',
  untitledTask: 'Nouvelle tâche',
  fields: {
    name: 'Nom du modèle',
    stage: 'Étape',
    due_offset_days: 'Échéance',
  },
  daysAfterStart: 'jours après le début',
};
