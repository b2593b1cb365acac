import type { tickets as english } from '../en/tickets';

export const tickets: typeof english = {
  title: 'Tickets',
  search: 'Rechercher un objet ou un client',
  add: 'Nouveau ticket',
  edit: 'Modifier le ticket',
  mine: 'Les miens',
  unassigned: 'Non attribué',
  opened: 'Ouvert : {{time}}',
  status: 'Statut : {{status}}',
  descriptionHint: 'Le technicien la verra en cas d’intervention.',
  deleteMessage:
    'Ses commentaires et photos seront aussi supprimés. Les interventions restent dans le projet.',
  empty: {
    title: 'Pas encore de ticket',
    message:
      'Ouvrez un ticket quand un client signale une panne ou pose une question.',
  },
  noneOpen: {
    title: 'Aucun ticket ouvert',
    message: 'Tous les tickets sont résolus ou fermés.',
    showAll: 'Voir tous les tickets',
  },
  priorities: {
    low: 'Priorité basse',
    normal: 'Priorité normale',
    high: 'Priorité haute',
  },
  moveTo: {
    open: 'Rouvrir',
    in_progress: 'Prendre en charge',
    resolved: 'Marquer comme résolu',
    closed: 'Fermer',
  },
  comments: {
    title: 'Commentaires',
    add: 'Ajouter un commentaire',
    post: 'Publier le commentaire',
    delete: 'Supprimer le commentaire',
    deleteTitle: 'Supprimer ce commentaire ?',
  },
  visits: {
    title: 'Interventions',
    book: 'Planifier une intervention',
    bookHint: 'Confie une tâche à un technicien',
    none: 'Aucune intervention prévue',
    noneHint: 'Un chef de projet peut en planifier une.',
    chooseSystem: 'Quelle installation ?',
    recordSystem: 'Saisir une ancienne installation',
  },
  system: {
    title: 'Ancienne installation',
    explanation:
      'Une intervention dépend d’un projet. Enregistrez cette installation comme projet terminé.',
    submit: 'Enregistrer et planifier',
  },
  equipment: 'Matériel',
};
