import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Sunwright',
  tagline: 'Chaque chantier solaire, du premier appel au dernier paiement.',
  signIn: 'Se connecter',
  email: 'E-mail',
  password: 'Mot de passe',
};
