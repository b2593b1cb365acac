import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  initial: {
    title: 'Préparation de votre entreprise',
    message:
      'Vos données sont enregistrées sur ce téléphone pour fonctionner sans réseau.',
  },
};
