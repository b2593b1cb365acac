import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  greetings: {
    morning: 'Bonjour, {{name}}',
    afternoon: 'Bonjour, {{name}}',
    evening: 'Bonsoir, {{name}}',
  },
  counters: {
    thisMonth: 'CA du mois',
    receivable: 'Créances dues',
  },
  nothingOverdue: 'Aucun retard',
  tapToRetry: 'Échec. Touchez pour réessayer.',
  tiles: {
    activeProjects: 'Projets actifs',
    overdueTasks: 'Tâches en retard',
    lowStockItems: 'En stock bas',
    openTickets: 'Tickets ouverts',
    leads: 'Prospects',
    openQuotes: 'Devis en cours',
    itemsToReorder: 'À commander',
    expectedOrders: 'Commandes attendues',
    overdueInvoices: 'Factures en retard',
    draftInvoices: 'Brouillons',
    employees: 'Employés',
    pendingLeave: 'Congés en attente',
  },
  stages: 'Projets par étape',
  stageCount_one: '{{stage}} : {{count}} projet',
  stageCount_other: '{{stage}} : {{count}} projets',
  seeAll: 'Tout voir',
  onSite: 'Sur site {{time}}',
  unmarked_one: '{{count}} personne non pointée',
  unmarked_other: '{{count}} personnes non pointées',
  sections: {
    fieldWork: 'Sur le terrain aujourd’hui',
    wonQuotes: 'Gagnés, projet à créer',
    ownTasks: 'Vos tâches',
    currentTask: 'En ce moment',
    nextTask: 'Prochaine tâche',
    laterTasks: 'Ensuite',
    followUps: 'Devis à relancer',
    leads: 'Derniers prospects',
    tickets: 'Derniers tickets ouverts',
    shortages: 'Bientôt en rupture',
    deliveries: 'Prochaines livraisons',
    overdueInvoices: 'Retards les plus anciens',
    draftInvoices: 'Prêtes à émettre',
    attendance: 'Présences du jour',
    pendingLeave: 'Congés à valider',
  },
  empty: {
    fieldWork:
      'Aucun technicien n’a de tâche aujourd’hui. Attribuez une tâche et datez-la pour planifier la journée.',
    nextTask: 'Vous êtes à jour',
    leads:
      'Aucun prospect pour l’instant. Ajoutez-en un dans Clients dès qu’on vous contacte.',
    tickets: 'Aucun client n’attend de réponse.',
    shortages:
      'Rien ne manque. Les articles apparaissent ici quand ils atteignent leur seuil.',
    deliveries:
      'Rien n’est en route. Les commandes apparaissent ici une fois envoyées.',
    overdueInvoices: 'Aucune facture n’a dépassé son échéance.',
    pendingLeave: 'Aucune demande n’attend de décision.',
  },
  firstSteps: {
    title: 'Premiers pas · {{done}} sur {{total}}',
    done: 'C’est fait',
    company: {
      title: 'Ajoutez l’adresse de l’entreprise',
      hint: 'Elle figure sur les devis et factures',
    },
    team: {
      title: 'Invitez votre équipe',
      hint: 'Chaque rôle ne voit que le nécessaire',
    },
    customers: {
      title: 'Ajoutez vos clients',
      hint: 'Saisissez-les ou importez un tableur',
    },
    items: {
      title: 'Saisissez votre stock',
      hint: 'Panneaux, onduleurs et leurs prix',
    },
    project: {
      title: 'Lancez votre premier projet',
      hint: 'Un modèle planifie ses tâches',
    },
  },
};
