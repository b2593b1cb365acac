import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  more: {
    business: 'Activité',
    company: 'Entreprise',
    Accounting: {
      title: 'Comptabilité',
      subtitle: 'Factures, paiements, dépenses, commandes',
    },
    Hr: {
      title: 'RH',
      subtitle: 'Employés, présence, congés',
    },
    Reports: {
      title: 'Rapports',
      subtitle: 'Graphiques, tableaux et export CSV',
    },
    UserList: {
      title: 'Utilisateurs',
      subtitle: 'Invitations et rôles',
    },
    CompanySettings: {
      title: 'Fiche de l’entreprise',
      subtitle: 'Adresse, taxe, délais de paiement',
    },
    AuditLog: {
      title: 'Journal d’audit',
      subtitle: 'Qui a modifié quoi, et quand',
    },
    Settings: {
      title: 'Réglages',
      subtitle: 'Profil, langue, synchronisation',
    },
  },
  profile: {
    title: 'Profil',
    hint: 'Seul un administrateur peut changer votre rôle. Pour changer de mot de passe, déconnectez-vous et choisissez Mot de passe oublié.',
  },
  preferences: 'Préférences',
  digestHint: 'Ce qui demande votre attention, chaque jour à 7 h',
  myLeave: {
    title: 'Mes congés',
    subtitle: 'Demandez des congés et suivez-les',
  },
  device: 'Ce téléphone',
  sync: {
    title: 'Synchronisation',
    now: 'Synchroniser',
  },
  signOut: 'Se déconnecter',
  company: {
    identity: 'Sur vos documents',
    region: 'Région et taxe',
    billing: 'Facturation et coûts',
    name: 'Nom de l’entreprise',
    currencyHint: 'Elle ne pourra plus changer après la première facture.',
    taxRateHint: 'Les nouveaux devis et factures reprennent ce taux.',
    timeZoneHint: 'Détermine le début et la fin de votre journée.',
    termsHint: 'Fixe l’échéance des nouvelles factures.',
    instructionsHint:
      'Imprimées sur les factures, par exemple vos coordonnées bancaires.',
    labourRateHint:
      'Ce que vous coûte une heure sur chantier. Les techniciens ne le voient pas.',
    perHour: '{{currency}} / h',
  },
};
