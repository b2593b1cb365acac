import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Photos',
  add: 'Ajouter une photo',
  take: 'Prendre une photo',
  library: 'Choisir dans la galerie',
  torchOn: 'Allumer la lampe',
  torchOff: 'Éteindre la lampe',
  added_one: '{{count}} photo ajoutée',
  added_other: '{{count}} photos ajoutées',
  remove: 'Retirer la photo {{position}}',
  label: 'Photo, {{time}}',
  pendingLabel: 'Photo, {{time}}, en attente d’envoi',
  pending: 'En attente d’envoi',
  position: '{{position}} sur {{total}}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  delete: 'Supprimer la photo',
  deleteName: 'cette photo',
  openSettings: 'Ouvrir les réglages',
  captureFailed: 'La photo n’a pas été prise. Réessayez.',
  saveFailed:
    'Impossible d’enregistrer la photo. Libérez de l’espace et réessayez.',
  libraryUnavailable: 'Impossible d’ouvrir la galerie.',
  cameraDenied: {
    title: 'L’accès à l’appareil photo est désactivé',
    message:
      'Autorisez l’appareil photo dans les réglages pour photographier le chantier et scanner les étiquettes.',
  },
  libraryDenied: {
    title: 'L’accès aux photos est désactivé',
    message:
      'Autorisez les photos dans les réglages pour ajouter des images de votre galerie.',
  },
  cameraUnavailable: {
    title: 'L’appareil photo est indisponible',
    message: 'Fermez toute autre application qui l’utilise.',
  },
  notUploaded: {
    title: 'Pas encore envoyée',
    message:
      'Elle apparaîtra quand le téléphone qui l’a prise sera de nouveau en ligne.',
  },
  loadFailed: {
    title: 'Impossible de charger la photo',
    message:
      'Elle n’est pas encore sur ce téléphone. Vérifiez la connexion et réessayez.',
  },
};
