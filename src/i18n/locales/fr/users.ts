import type { users as english } from '../en/users';

export const users: typeof english = {
  title: 'Utilisateurs',
  search: 'Rechercher un utilisateur',
  you: '{{name}} (vous)',
  sections: {
    active: 'Actifs',
    invited: 'Invités',
    deactivated: 'Désactivés',
  },
  statuses: {
    active: 'Actif',
    invited: 'Invité',
    deactivated: 'Désactivé',
  },
  empty: {
    title: 'Invitez votre équipe',
    message:
      'Chacun reçoit un code par e-mail et ne voit que ce dont son rôle a besoin.',
  },
  roles: {
    admin: 'Tout, y compris les utilisateurs et la fiche de l’entreprise',
    project_manager:
      'Planifie les projets, attribue les tâches et suit les coûts',
    technician: 'Ses tâches et ses projets, sans aucun prix',
    sales: 'Prospects, clients, devis et tickets',
    store: 'Articles, mouvements de stock et commandes',
    accountant: 'Factures, paiements, dépenses et rapports financiers',
    hr: 'Employés, présence et congés',
  },
  invite: {
    title: 'Inviter un utilisateur',
    employee: 'Employé existant',
    employeeHint: 'Garde sa présence et ses congés dans une seule fiche.',
    hint: 'La personne recevra un code valable 7 jours. Dans l’app, elle se connecte à {{host}} puis choisit Utiliser une invitation.',
    submit: 'Envoyer l’invitation',
    sent: 'Invitation envoyée à {{email}}',
    resend: 'Renvoyer l’invitation',
    pending:
      'L’invitation n’a pas encore été utilisée. Un code est valable 7 jours.',
  },
  lastSync: {
    label: 'Dernière synchronisation',
    never: 'Jamais',
    unknown: 'Inconnue sans connexion',
  },
  openTasks: 'Tâches ouvertes',
  moreTasks: 'Afficher plus',
  lastAdmin: {
    title: '{{name}} est le seul administrateur',
    message:
      'L’entreprise doit garder un administrateur actif. Nommez d’abord quelqu’un d’autre.',
  },
  ownRole: {
    title: 'Changer votre propre rôle ?',
    message:
      'Vous ne gérerez plus les utilisateurs, et seul un autre administrateur pourra revenir en arrière.',
    confirm: 'Changer de rôle',
  },
  deactivate: {
    action: 'Désactiver',
    title: 'Désactiver {{name}} ?',
    message:
      'Sa session sera fermée. Le travail non synchronisé restera sur son téléphone jusqu’à la réactivation.',
    lastSync: 'Dernière synchronisation : {{time}}',
    tasks_one: '{{count}} tâche ouverte à réattribuer',
    tasks_other: '{{count}} tâches ouvertes à réattribuer',
    inviteMessage: 'Son code d’invitation ne fonctionnera plus.',
    notice:
      'Cette personne ne peut pas se connecter. Son travail passé est conservé.',
  },
  reactivate: 'Réactiver',
};
