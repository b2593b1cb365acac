import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Obligatoire',
  summary: 'Vérifiez les champs signalés.',
  invalid: 'Vérifiez cette valeur',
  integer: 'Saisissez un nombre entier',
  tooLong: '{{limit}} caractères au maximum',
  tooShort: '{{limit}} caractères au minimum',
  tooLarge: 'Saisissez {{limit}} ou moins',
  tooSmall: 'Saisissez {{limit}} ou plus',
  tooManyItems: 'Ajoutez-en {{limit}} au maximum',
  tooFewItems: 'Ajoutez-en au moins {{limit}}',
  number: 'Saisissez un nombre',
  positive: 'Saisissez un nombre supérieur à 0',
  decimalPlaces: '{{limit}} décimales au maximum',
  overflow: 'Ce nombre est trop grand',
  email: 'Saisissez un e-mail comme nom@example.com',
  phone: 'Saisissez un numéro de téléphone',
  date: 'Choisissez une date',
};
