import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  syncNow: 'Sincronizar',
  synced: 'Sincronizado',
  status: {
    online: 'En línea',
    offline: 'Sin conexión',
    server: 'El servidor no responde',
    storage: 'No se puede guardar',
  },
  hints: {
    offline:
      'Sigue trabajando. Tus cambios se guardan en este teléfono y se enviarán cuando vuelva la conexión.',
    server:
      'Tus cambios están a salvo en este teléfono. Si usas wifi, comprueba si la red pide iniciar sesión.',
    storage: 'Libera espacio en este teléfono y vuelve a intentarlo.',
  },
  attention: 'Requiere tu atención',
  waiting_one: '{{count, number}} cambio en espera',
  waiting_other: '{{count, number}} cambios en espera',
  empty: {
    title: 'Nada en espera',
    message:
      'Los cambios que hagas sin cobertura esperan aquí hasta que se envían.',
  },
  change: {
    insert: 'Alta',
    delete: 'Eliminación',
    update: 'Cambios: {{fields}}',
    deleteOf: 'Eliminación: {{name}}',
  },
  answers: {
    true: 'Hecho',
    pass: 'Apto',
    fail: 'No apto',
  },
  error: {
    notApplied:
      'Tu cambio ({{time}}) no se aplicó. Lo que escribiste se conserva aquí.',
    stockLeft: 'Solo hay {{quantity}}.',
    noStockLeft: 'No queda nada.',
    photos_one: 'No se subió {{count}} foto.',
    photos_other: 'No se subieron {{count}} fotos.',
    editAndRetry: 'Editar y reenviar',
    retryAll: 'Reenviar todo',
    discardAll: 'Descartar todo',
    retried: 'Guardado para reenviar',
  },
  discard: {
    title: '¿Descartar tu cambio en {{name}}?',
    allTitle: '¿Descartar los {{count, number}} cambios rechazados?',
    message:
      'Lo que escribiste y sus fotos se borrarán de este teléfono. No se puede deshacer.',
  },
  lost: {
    title: 'Se conservó un cambio más reciente',
    yours: 'El tuyo',
    kept: 'Conservado',
    useMine: 'Usar el mío',
    blank: 'En blanco',
  },
  retry: {
    missingRecord: 'Ya no está disponible',
    leaveOut: 'Excluir {{name}}',
    putBack: 'Incluir {{name}}',
    leftOut: 'Excluido; se descartará al reenviar',
    related_one: 'Se enviará también {{count}} cambio relacionado.',
    related_other: 'Se enviarán también {{count}} cambios relacionados.',
    itemNames: {
      SalesLine: 'Línea',
      OrderLine: 'Línea',
      Instalment: 'Plazo',
      TemplateTask: 'Tarea',
      TemplateChecklistItem: 'Paso',
    },
    addEntry: 'Añadir a {{label}}',
    removeEntry: 'Quitar {{name}}',
    timeOf: '{{label}}, hora',
    newTotal:
      'El total es ahora {{total}}, no {{previousTotal}}. Reenvía solo si es correcto.',
    signAgain: 'El total ha cambiado, así que el cliente debe firmar de nuevo.',
    moveTo: 'Pasar este trabajo a',
    moveHint:
      'Se pasan las horas, llegadas, notas, fotos, materiales y respuestas. La otra tarea conserva su estado.',
    noTasks:
      'No tienes otra tarea. Pide una a tu jefe de proyecto; este trabajo se queda aquí hasta entonces.',
  },
  toast: {
    lost: '{{name}}: se conservó un cambio más reciente. Toca para revisarlo.',
    statusLost: '{{name}}: se conservó el estado que puso otra persona.',
    won: '{{name}}: tu cambio sustituyó al de otra persona.',
    merged: '{{name}}: tu cambio se combinó con el de otra persona.',
    many: 'Otra persona también cambió {{count, number}} registros. Se conservaron los cambios más recientes.',
  },
  roleChange: {
    title: 'Tu rol ahora es {{role}}',
    message:
      'Si había una pantalla abierta que este rol no puede usar, se cerró junto con lo que no habías guardado en ella.',
  },
  initial: {
    title: 'Preparando tu empresa',
    message:
      'Tus registros se están guardando en este teléfono para que funcionen sin cobertura.',
    progress: 'Progreso de la descarga',
    offline: 'No hay conexión. La descarga seguirá cuando vuelva.',
  },
  unreadable: {
    title: 'No se puede abrir tu trabajo guardado',
    message:
      'No se ha borrado nada. Libera espacio, reinicia el teléfono y vuelve a intentarlo.',
    lastResort:
      'Si no funciona, reinstala la aplicación. Todo lo sincronizado se recupera; los cambios en espera habrá que introducirlos de nuevo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Los registros de tu empresa se borrarán de este teléfono. Para volver a entrar necesitas conexión.',
    unsent_one:
      '{{count, number}} cambio no ha llegado a la oficina. Se queda en este teléfono hasta que vuelvas a entrar aquí.',
    unsent_other:
      '{{count, number}} cambios no han llegado a la oficina. Se quedan en este teléfono hasta que vuelvas a entrar aquí.',
  },
};
