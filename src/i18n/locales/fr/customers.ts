import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  search: 'Rechercher par nom ou téléphone',
  add: 'Ajouter un client',
  empty: {
    title: 'Ajoutez votre premier client',
    message:
      'Regroupez sites, devis, factures et tickets, avec ou sans réseau.',
  },
  form: {
    newTitle: 'Nouveau client',
    editTitle: 'Modifier le client',
    contactRequired: 'Saisissez un téléphone ou un e-mail',
  },
  fields: {
    name: 'Nom',
    type: 'Type',
    phone: 'Téléphone',
    email: 'E-mail',
    site_address: 'Adresse du site',
    monthly_kwh: 'Consommation mensuelle',
  },
};
