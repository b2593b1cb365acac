import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  initial: {
    title: 'Preparando tu empresa',
    message:
      'Tus registros se están guardando en este teléfono para que funcionen sin cobertura.',
  },
};
