import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  unread: 'Sin leer',
  markRead: 'Marcar como leída',
  markAllRead: 'Marcar todas como leídas',
  due: 'Para el {{date}}',
  bell_one: 'Notificaciones, {{count}} sin leer',
  bell_other: 'Notificaciones, {{count}} sin leer',
  arrived_one: '{{count}} notificación nueva',
  arrived_other: '{{count}} notificaciones nuevas',
  empty: {
    title: 'Estás al día',
    message:
      'Cuando el trabajo de un compañero requiera tu atención, aparecerá aquí.',
  },
  titles: {
    task_assigned: 'Nueva tarea: {{task}}',
    task_rescheduled: 'Reprogramada: {{task}}',
    task_cancelled: 'Cancelada: {{task}}',
    stage_finished: 'Fase terminada: {{stage}}',
    all_tasks_done: 'Todas las tareas están hechas',
    budget_exceeded: 'Los costes superan lo previsto',
    string_test_failed: 'Prueba de string fallida: {{label}}',
    inspection_failed: 'No superado: {{label}}',
    item_low: 'Existencias bajas: {{item}}',
    quote_won: 'Presupuesto ganado: {{customer}}',
    milestone_drafted: 'Listo para facturar: {{label}}',
    ticket_assigned: 'Tienes una incidencia de {{customer}}',
    ticket_commented: '{{author}} ha comentado',
    leave_requested: '{{employee}} ha pedido un permiso',
    leave_approved: 'Tu permiso se ha aprobado',
    leave_rejected: 'Tu permiso se ha rechazado',
    leave_affects_tasks: '{{employee}} tiene tareas durante su permiso',
  },
};
