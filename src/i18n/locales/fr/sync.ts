import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Synchronisation',
  syncNow: 'Actualiser',
  synced: 'Synchronisé',
  status: {
    online: 'En ligne',
    offline: 'Hors ligne',
    server: 'Serveur injoignable',
    storage: 'Stockage impossible',
  },
  hints: {
    offline:
      'Continuez à travailler. Vos modifications sont enregistrées sur ce téléphone et partiront au retour du réseau.',
    server:
      'Vos modifications sont conservées sur ce téléphone. En Wi-Fi, vérifiez si le réseau demande une identification.',
    storage: 'Libérez de l’espace sur ce téléphone, puis réessayez.',
  },
  attention: 'À vérifier',
  waiting_one: '{{count, number}} modification en attente',
  waiting_other: '{{count, number}} modifications en attente',
  empty: {
    title: 'Rien en attente',
    message:
      'Les modifications faites sans réseau attendent ici jusqu’à leur envoi.',
  },
  change: {
    insert: 'Ajout',
    delete: 'Suppression',
    update: 'Modifié : {{fields}}',
    deleteOf: 'Suppression : {{name}}',
  },
  answers: {
    true: 'Fait',
    pass: 'Conforme',
    fail: 'Non conforme',
  },
  error: {
    notApplied:
      'Votre modification ({{time}}) n’a pas été appliquée. Votre saisie est conservée ici.',
    stockLeft: 'Il ne reste que {{quantity}}.',
    noStockLeft: 'Il n’en reste plus.',
    photos_one: '{{count}} photo n’a pas été envoyée.',
    photos_other: '{{count}} photos n’ont pas été envoyées.',
    editAndRetry: 'Corriger et renvoyer',
    retryAll: 'Tout renvoyer',
    discardAll: 'Tout abandonner',
    retried: 'Enregistré pour un nouvel envoi',
  },
  discard: {
    title: 'Abandonner votre modification de {{name}} ?',
    allTitle: 'Abandonner les {{count, number}} modifications refusées ?',
    message:
      'Votre saisie et ses photos seront effacées de ce téléphone. Cette action est définitive.',
  },
  lost: {
    title: 'Une modification plus récente a été gardée',
    yours: 'La vôtre',
    kept: 'Gardée',
    useMine: 'Garder la mienne',
    blank: 'Vide',
  },
  retry: {
    missingRecord: 'N’est plus disponible',
    leaveOut: 'Exclure {{name}}',
    putBack: 'Rétablir {{name}}',
    leftOut: 'Exclu, et abandonné lors du renvoi',
    related_one: '{{count}} modification liée sera envoyée aussi.',
    related_other: '{{count}} modifications liées seront envoyées aussi.',
    itemNames: {
      SalesLine: 'Ligne',
      OrderLine: 'Ligne',
      Instalment: 'Échéance',
      TemplateTask: 'Tâche',
      TemplateChecklistItem: 'Point',
    },
    addEntry: 'Ajouter à {{label}}',
    removeEntry: 'Retirer {{name}}',
    timeOf: '{{label}}, heure',
    newTotal:
      'Le total est maintenant de {{total}}, et non de {{previousTotal}}. Ne renvoyez que s’il est juste.',
    signAgain: 'Le total a changé : le client doit signer de nouveau.',
    moveTo: 'Reporter ce travail sur',
    moveHint:
      'Heures, pointages, notes, photos, matériel et réponses sont reportés. L’autre tâche garde son statut.',
    noTasks:
      'Vous n’avez pas d’autre tâche. Demandez-en une à votre chef de projet ; ce travail reste ici d’ici là.',
  },
  toast: {
    lost: '{{name}} : une modification plus récente a été gardée. Touchez pour vérifier.',
    statusLost:
      '{{name}} : le statut choisi par quelqu’un d’autre a été gardé.',
    won: '{{name}} : votre modification a remplacé celle de quelqu’un d’autre.',
    merged:
      '{{name}} : votre modification a été fusionnée avec celle de quelqu’un d’autre.',
    many: '{{count, number}} fiches ont aussi été modifiées par quelqu’un d’autre. Les modifications les plus récentes ont été gardées.',
  },
  roleChange: {
    title: 'Votre rôle est désormais {{role}}',
    message:
      'Si un écran inaccessible à ce rôle était ouvert, il a été fermé, avec ce que vous n’y aviez pas enregistré.',
  },
  initial: {
    title: 'Préparation de votre entreprise',
    message:
      'Vos données sont enregistrées sur ce téléphone pour fonctionner sans réseau.',
    progress: 'Progression du téléchargement',
    offline:
      'Vous êtes hors ligne. Le téléchargement reprendra au retour du réseau.',
  },
  unreadable: {
    title: 'Impossible d’ouvrir votre travail enregistré',
    message:
      'Rien n’a été supprimé. Libérez de l’espace, redémarrez le téléphone et réessayez.',
    lastResort:
      'Si cela ne suffit pas, réinstallez l’application. Tout ce qui était synchronisé revient ; les modifications en attente sont à ressaisir.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Les données de votre entreprise seront effacées de ce téléphone. Il faut du réseau pour se reconnecter.',
    unsent_one:
      '{{count, number}} modification n’est pas arrivée au bureau. Elle reste sur ce téléphone jusqu’à votre prochaine connexion.',
    unsent_other:
      '{{count, number}} modifications ne sont pas arrivées au bureau. Elles restent sur ce téléphone jusqu’à votre prochaine connexion.',
  },
};
