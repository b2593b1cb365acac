import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Nom ou numéro',
  hintsTitle: 'Vous pouvez chercher',
  tables: {
    customers: 'Clients',
    projects: 'Projets',
    invoices: 'Factures',
    items: 'Articles',
    equipment: 'Équipements installés',
  },
  hints: {
    customers: 'Par nom ou téléphone',
    projects: 'Par nom, site ou client',
    invoices: 'Par numéro, client ou total',
    items: 'Par nom ou référence',
    equipment: 'Par numéro de série, dès quatre caractères',
  },
};
