import type { hr as english } from '../en/hr';

export const hr: typeof english = {
  title: 'RH',
  employees: {
    title: 'Salariés',
    search: 'Rechercher un nom ou un poste',
    current: 'En poste',
    archived: 'Archivés',
    add: 'Ajouter un salarié',
    newTitle: 'Nouveau salarié',
    editTitle: 'Modifier le salarié',
    emptyTitle: 'Aucun salarié',
    emptyMessage:
      'Ajoutez votre équipe pour suivre ses présences et ses congés.',
    account: 'Compte',
    noAccount: 'Non lié',
    accountHint:
      'Avec un compte, la personne demande ses congés et ses pointages la marquent présente.',
    inUse: 'Ce salarié a des présences ou des congés.',
    invite: 'Inviter dans l’application',
  },
  attendance: {
    title: 'Présences',
    unmarked: 'Non saisi',
    markAllPresent: 'Tous présents',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    clearTitle: 'Effacer le {{date}} ?',
    clearMessage: 'Ce jour ne sera plus renseigné pour {{name}}.',
    emptyTitle: 'Personne en poste ce jour-là',
    emptyMessage: 'Les salariés s’affichent à partir de leur date d’entrée.',
  },
  leave: {
    title: 'Congés',
    search: 'Rechercher un salarié',
    add: 'Ajouter un congé',
    request: 'Demander un congé',
    editTitle: 'Modifier le congé',
    send: 'Envoyer la demande',
    days_one: '{{count}}\u00a0jour',
    days_other: '{{count}}\u00a0jours',
    calendarDays_one: '{{count}} jour calendaire',
    calendarDays_other: '{{count}} jours calendaires',
    reasonHint: 'Visible uniquement par les RH et les administrateurs.',
    endsBeforeStart: 'Le dernier jour ne peut pas précéder le premier',
    emptyTitle: 'Pas encore de congé',
    emptyMessage:
      'Les demandes de votre équipe arrivent ici. Vous pouvez aussi en saisir une.',
    sections: {
      pending: 'En attente de décision',
      upcoming: 'En cours et à venir',
      past: 'Passés',
      rejected: 'Non accordés',
    },
    alsoAway: 'Autres absences à ces dates',
    nobodyAway: 'Aucune autre absence à ces dates',
    awaitingDecision: 'Une notification vous annoncera la décision des RH',
    approve: 'Approuver',
    reject: 'Refuser',
    decided: {
      approved: 'Congé approuvé',
      rejected: 'Congé refusé',
    },
    keep: 'Conserver',
    clearsDays: 'Ces jours ne seront plus marqués en congé.',
    cancel: {
      title: 'Annuler le congé ({{range}}) ?',
      confirm: 'Annuler le congé',
    },
    withdraw: {
      action: 'Retirer la demande',
      title: 'Retirer votre demande ({{range}}) ?',
      confirm: 'Retirer',
    },
    delete: {
      title: 'Supprimer la demande ({{range}}) ?',
      confirm: 'Supprimer',
    },
  },
  myLeave: {
    title: 'Mes congés',
    emptyMessage: 'Demandez vos congés ici et suivez leur validation.',
    unlinkedTitle: 'Aucune fiche salarié',
    unlinkedMessage:
      'Demandez aux RH de lier votre compte à votre fiche pour pouvoir poser des congés.',
  },
};
