import type { users as english } from '../en/users';

export const users: typeof english = {
  title: 'Usuarios',
  search: 'Buscar usuarios',
  you: '{{name}} (tú)',
  sections: {
    active: 'Activos',
    invited: 'Invitados',
    deactivated: 'Desactivados',
  },
  statuses: {
    active: 'Activo',
    invited: 'Invitado',
    deactivated: 'Desactivado',
  },
  empty: {
    title: 'Suma a tu equipo',
    message:
      'Cada persona recibe un código por correo y solo ve lo que su rol necesita.',
  },
  roles: {
    admin: 'Todo, incluidos usuarios y datos de la empresa',
    project_manager: 'Planifica proyectos, asigna tareas y sigue los costes',
    technician: 'Sus tareas y proyectos, sin precios',
    sales: 'Contactos, clientes, presupuestos e incidencias',
    store: 'Artículos, movimientos de stock y pedidos',
    accountant: 'Facturas, cobros, gastos e informes financieros',
    hr: 'Empleados, asistencia y permisos',
  },
  invite: {
    title: 'Invitar usuario',
    employee: 'Empleado existente',
    employeeHint: 'Mantiene su asistencia y sus permisos en una sola ficha.',
    hint: 'Recibirá un código válido 7 días. En la app debe conectarse a {{host}} y elegir Usar una invitación.',
    submit: 'Enviar invitación',
    sent: 'Invitación enviada a {{email}}',
    resend: 'Reenviar invitación',
    pending: 'La invitación aún no se ha usado. El código vale 7 días.',
  },
  lastSync: {
    label: 'Última sincronización',
    never: 'Nunca',
    unknown: 'No disponible sin conexión',
  },
  openTasks: 'Tareas abiertas',
  moreTasks: 'Mostrar más',
  lastAdmin: {
    title: '{{name}} es el único administrador',
    message:
      'La empresa necesita al menos un administrador activo. Nombra antes a otra persona.',
  },
  ownRole: {
    title: '¿Cambiar tu propio rol?',
    message:
      'Dejarás de gestionar usuarios y solo otro administrador podrá deshacerlo.',
    confirm: 'Cambiar rol',
  },
  deactivate: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    message:
      'Se cerrará su sesión. El trabajo sin sincronizar de su teléfono esperará hasta que reactives la cuenta.',
    lastSync: 'Última sincronización: {{time}}',
    tasks_one: '{{count}} tarea abierta por reasignar',
    tasks_other: '{{count}} tareas abiertas por reasignar',
    inviteMessage: 'Su código de invitación dejará de funcionar.',
    notice:
      'Esta persona no puede iniciar sesión. Su trabajo anterior se conserva.',
  },
  reactivate: 'Reactivar',
};
