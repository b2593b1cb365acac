import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  search: 'Rechercher un nom ou un numéro',
  add: 'Ajouter un client',
  askToAdd:
    'Aucun client pour l’instant. Demandez à un commercial ou à un admin d’en ajouter un.',
  import: 'Importer depuis un tableur',
  editBillingAddress: 'Modifier l’adresse de facturation',
  sameAsSite: 'Identique au chantier',
  monthlyKwh: '{{value}} kWh par mois',
  quotes: 'Devis',
  openQuotes_one: '{{count}} en cours',
  openQuotes_other: '{{count}} en cours',
  openTickets_one: '{{count}} ouvert',
  openTickets_other: '{{count}} ouverts',
  filters: {
    all: 'Tous',
    lead: 'Prospects',
    customer: 'Clients',
    archived: 'Archivés',
  },
  empty: {
    title: 'Ajoutez votre premier client',
    allArchived: 'Tous les clients sont archivés',
    message:
      'Regroupez chantiers, devis, factures et tickets, avec ou sans réseau.',
  },
  form: {
    newTitle: 'Nouveau client',
    editTitle: 'Modifier le client',
    site: 'Chantier',
    billing: 'Facturation',
    contactHint: 'Un téléphone ou un e-mail suffit.',
    contactRequired: 'Saisissez un téléphone ou un e-mail',
    roofPlaceholder: 'Tuiles, ardoise, bac acier…',
    sameAsSiteHint: 'Facturer à l’adresse du chantier',
    duplicate: {
      phone: '{{name}} a déjà ce numéro',
      email: '{{name}} a déjà cet e-mail',
      view: 'Voir',
    },
  },
  actions: {
    call: 'Appeler',
    email: 'E-mail',
    quote: 'Devis',
    directions: 'Trajet',
  },
  tabs: {
    profile: 'Profil',
    projects: 'Projets',
    tickets: 'Tickets',
    invoices: 'Factures',
    history: 'Historique',
  },
  profile: {
    contact: 'Contact',
    details: 'Détails',
    siteDirections: 'Chantier · Itinéraire',
    notSet: 'Non renseignée',
    added: 'Ajouté le',
    noQuotes: 'Pas encore de devis',
    firstQuote: 'Chiffrez une installation',
  },
  projects: {
    add: 'Ajouter un projet',
    emptyTitle: 'Pas encore de projet',
    emptyMessage:
      'Les installations de ce client et leur avancement s’afficheront ici.',
  },
  tickets: {
    add: 'Nouveau ticket',
    emptyTitle: 'Aucun ticket',
    emptyMessage:
      'Ouvrez un ticket quand ce client signale une panne ou pose une question.',
  },
  invoices: {
    add: 'Nouvelle facture',
    emptyTitle: 'Pas encore de facture',
    emptyMessage:
      'Les factures de ce client et le reste à payer s’afficheront ici.',
    owed: 'Reste à payer : {{amount}}',
    owedAndOverdue: 'Reste à payer : {{amount}}, dont {{overdue}} en retard',
    overdue: '{{overdue}} en retard',
  },
  history: {
    added: 'Ajouté à vos contacts',
    addedBy: 'par {{name}}',
    quote: {
      draft: 'Devis en brouillon',
      sent: 'Devis envoyé',
      won: 'Devis accepté',
      lost: 'Devis perdu',
    },
    projectCreated: 'Projet créé',
    projectCompleted: 'Projet terminé',
    invoiceDrafted: 'Facture en brouillon',
    invoiceIssued: '{{number}} émise',
    due: 'Échéance {{date}}',
    payment: 'Paiement reçu',
    refund: 'Paiement remboursé',
    siteVisit: 'Intervention',
  },
  delete: {
    message:
      'Ses tickets et devis seront aussi supprimés. Cette action est définitive.',
    inUse: 'Ce client a des projets ou des factures.',
  },
};
