import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  unread: 'Non lues',
  markRead: 'Marquer comme lue',
  markAllRead: 'Tout marquer comme lu',
  due: 'Pour le {{date}}',
  bell_one: 'Notifications, {{count}} non lue',
  bell_other: 'Notifications, {{count}} non lues',
  arrived_one: '{{count}} nouvelle notification',
  arrived_other: '{{count}} nouvelles notifications',
  empty: {
    title: 'Vous êtes à jour',
    message:
      'Quand le travail d’un collègue demande votre attention, il apparaît ici.',
  },
  titles: {
    task_assigned: 'Nouvelle tâche : {{task}}',
    task_rescheduled: 'Replanifiée : {{task}}',
    task_cancelled: 'Annulée : {{task}}',
    stage_finished: 'Étape terminée : {{stage}}',
    all_tasks_done: 'Toutes les tâches sont terminées',
    budget_exceeded: 'Les coûts dépassent le budget',
    string_test_failed: 'Test de chaîne échoué : {{label}}',
    inspection_failed: 'Non conforme : {{label}}',
    item_low: 'Stock bas : {{item}}',
    quote_won: 'Devis gagné : {{customer}}',
    milestone_drafted: 'À facturer : {{label}}',
    ticket_assigned: 'Ticket de {{customer}} pour vous',
    ticket_commented: '{{author}} a commenté',
    leave_requested: '{{employee}} demande un congé',
    leave_approved: 'Votre congé est accepté',
    leave_rejected: 'Votre congé est refusé',
    leave_affects_tasks: '{{employee}} a des tâches pendant son congé',
  },
};
