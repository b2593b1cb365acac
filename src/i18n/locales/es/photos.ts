import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Fotos',
  add: 'Añadir foto',
  take: 'Hacer foto',
  library: 'Elegir de la galería',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  added_one: '{{count}} foto añadida',
  added_other: '{{count}} fotos añadidas',
  remove: 'Quitar la foto {{position}}',
  label: 'Foto, {{time}}',
  pendingLabel: 'Foto, {{time}}, pendiente de subir',
  pending: 'Pendiente de subir',
  position: '{{position}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  delete: 'Eliminar foto',
  deleteName: 'esta foto',
  openSettings: 'Abrir Ajustes',
  captureFailed: 'No se hizo la foto. Inténtalo de nuevo.',
  saveFailed:
    'No se pudo guardar la foto. Libera espacio e inténtalo de nuevo.',
  libraryUnavailable: 'No se pudo abrir la galería.',
  cameraDenied: {
    title: 'El acceso a la cámara está desactivado',
    message:
      'Permite la cámara en Ajustes para hacer fotos de la obra y escanear etiquetas.',
  },
  libraryDenied: {
    title: 'El acceso a las fotos está desactivado',
    message: 'Permite las fotos en Ajustes para añadir imágenes de tu galería.',
  },
  cameraUnavailable: {
    title: 'La cámara no está disponible',
    message: 'Cierra cualquier otra aplicación que la esté usando.',
  },
  notUploaded: {
    title: 'Aún no se ha subido',
    message:
      'Aparecerá cuando el teléfono que la hizo vuelva a tener conexión.',
  },
  loadFailed: {
    title: 'No se pudo cargar la foto',
    message:
      'Aún no está en este teléfono. Comprueba la conexión e inténtalo de nuevo.',
  },
};
