import type { accounting as english } from '../en/accounting';

export const accounting: typeof english = {
  lines: {
    title: 'Articles',
    description: 'Désignation',
    quantity: 'Quantité',
    price: 'Prix unitaire',
    addLine: 'Nouvelle ligne',
    pickItem: 'Catalogue',
    catalogTitle: 'Choisir un article',
    remove: 'Retirer la ligne {{number}}',
    required: 'Ajoutez au moins une ligne',
    addDiscount: 'Ajouter une remise',
    applyDiscount: 'Appliquer la remise',
    discount: 'Remise',
    discountKind: 'Type',
    percentage: 'Pourcentage',
    fixedAmount: 'Montant fixe',
    discountHint: 'Déduite de {{amount}}, hors taxes',
    taxRate: 'Taux de taxe',
    subtotal: 'Sous-total',
    tax: 'Taxe {{rate}}',
    total: 'Total',
  },
};
