import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Sunwright',
  tagline: 'Chaque chantier solaire, du premier appel au dernier paiement.',
  signIn: 'Se connecter',
  email: 'E-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins 8 caractères.',
  passwordTooLong: 'Choisissez un mot de passe plus court',
  forgotPassword: 'Mot de passe oublié ?',
  sessionEnded: {
    expired:
      'Votre session a expiré. Reconnectez-vous ; les modifications en attente restent sur ce téléphone.',
    deactivated:
      'Votre compte a été désactivé et les données de l’entreprise ont été retirées de ce téléphone. Contactez votre administrateur.',
  },
  server: {
    title: 'Serveur',
    welcomeTitle: 'Rejoignez votre entreprise',
    label: 'Adresse du serveur',
    hint: 'Votre entreprise a son propre serveur Sunwright. Votre administrateur en connaît l’adresse.',
    connect: 'Continuer',
    change: 'Changer de serveur : {{host}}',
    malformed: 'Saisissez une adresse comme solar.example.com',
    insecure: 'L’adresse doit commencer par https://',
    unreachable:
      'Aucun serveur Sunwright n’a répondu. Vérifiez l’adresse et votre connexion, puis réessayez.',
  },
  code: 'Code',
  requestReset: {
    heading: 'Nous vous envoyons un code',
    message: 'Saisissez l’e-mail qui vous sert à vous connecter.',
    submit: 'Envoyer le code',
  },
  reset: {
    title: 'Réinitialiser le mot de passe',
    heading: 'Consultez vos e-mails',
    message:
      'Si {{email}} a un compte, un code valable 30 minutes est en route.',
    submit: 'Enregistrer le mot de passe',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route',
  },
  invite: {
    title: 'Utiliser une invitation',
    heading: 'Rejoignez votre équipe',
    message:
      'Saisissez le code de votre invitation et choisissez un mot de passe. Après 7 jours, demandez-en un autre à votre administrateur.',
    submit: 'Rejoindre',
  },
  setup: {
    action: 'Créer une entreprise',
    title: 'Création de l’entreprise',
    company: 'Votre entreprise',
    account: 'Votre compte administrateur',
    userName: 'Votre nom',
    submit: 'Créer l’entreprise',
  },
};
