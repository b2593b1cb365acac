import type { tickets as english } from '../en/tickets';

export const tickets: typeof english = {
  title: 'Incidencias',
  search: 'Buscar por asunto o cliente',
  add: 'Nueva incidencia',
  edit: 'Editar incidencia',
  mine: 'Mías',
  unassigned: 'Sin asignar',
  opened: 'Abierta: {{time}}',
  status: 'Estado: {{status}}',
  descriptionHint: 'El técnico lo verá si hay una visita.',
  deleteMessage:
    'También se eliminan sus comentarios y fotos. Las visitas siguen en el proyecto.',
  empty: {
    title: 'Aún no hay incidencias',
    message:
      'Abre una incidencia cuando un cliente tenga una avería o una duda.',
  },
  noneOpen: {
    title: 'No hay incidencias abiertas',
    message: 'Todas están resueltas o cerradas.',
    showAll: 'Ver todas las incidencias',
  },
  priorities: {
    low: 'Prioridad baja',
    normal: 'Prioridad normal',
    high: 'Prioridad alta',
  },
  moveTo: {
    open: 'Reabrir',
    in_progress: 'Empezar',
    resolved: 'Marcar como resuelta',
    closed: 'Cerrar',
  },
  comments: {
    title: 'Comentarios',
    add: 'Añadir un comentario',
    post: 'Publicar comentario',
    delete: 'Eliminar comentario',
    deleteTitle: '¿Eliminar este comentario?',
  },
  visits: {
    title: 'Visitas',
    book: 'Programar una visita',
    bookHint: 'Crea una tarea para un técnico',
    none: 'Sin visita programada',
    noneHint: 'Un jefe de proyecto puede programarla.',
    chooseSystem: '¿Qué instalación?',
    recordSystem: 'Registrar una instalación anterior',
  },
  system: {
    title: 'Instalación anterior',
    explanation:
      'Cada visita pertenece a un proyecto. Registra esta instalación como proyecto completado.',
    submit: 'Guardar y programar la visita',
  },
  equipment: 'Equipos',
};
