import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  greetings: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  counters: {
    thisMonth: 'Ingresos del mes',
    receivable: 'Por cobrar',
  },
  nothingOverdue: 'Nada vencido',
  tapToRetry: 'No se cargó. Toca para reintentar.',
  tiles: {
    activeProjects: 'Proyectos activos',
    overdueTasks: 'Tareas atrasadas',
    lowStockItems: 'Con stock bajo',
    openTickets: 'Incidencias abiertas',
    leads: 'Potenciales',
    openQuotes: 'Presupuestos abiertos',
    itemsToReorder: 'Por reponer',
    expectedOrders: 'Pedidos por recibir',
    overdueInvoices: 'Facturas vencidas',
    draftInvoices: 'Borradores',
    employees: 'Empleados',
    pendingLeave: 'Solicitudes pendientes',
  },
  stages: 'Proyectos por etapa',
  stageCount_one: '{{stage}}: {{count}} proyecto',
  stageCount_other: '{{stage}}: {{count}} proyectos',
  seeAll: 'Ver todo',
  onSite: 'En obra {{time}}',
  unmarked_one: '{{count}} persona sin registrar',
  unmarked_other: '{{count}} personas sin registrar',
  sections: {
    fieldWork: 'Hoy en obra',
    wonQuotes: 'Ganados, sin proyecto',
    ownTasks: 'Tus tareas',
    currentTask: 'Ahora mismo',
    nextTask: 'Próxima tarea',
    laterTasks: 'Después',
    followUps: 'Seguimientos pendientes',
    leads: 'Últimos potenciales',
    tickets: 'Últimas incidencias',
    shortages: 'Se está agotando',
    deliveries: 'Próximas entregas',
    overdueInvoices: 'Con más retraso',
    draftInvoices: 'Listas para emitir',
    attendance: 'Asistencia de hoy',
    pendingLeave: 'Solicitudes por decidir',
  },
  empty: {
    fieldWork:
      'Ningún técnico tiene tareas hoy. Asigna una tarea y ponle fecha para planificar el día.',
    nextTask: 'Estás al día',
    leads:
      'No hay clientes potenciales. Añade uno en Clientes cuando alguien te contacte.',
    tickets: 'Ningún cliente está esperando ayuda.',
    shortages:
      'No falta nada. Los artículos aparecen aquí al llegar a su nivel de reposición.',
    deliveries:
      'No hay nada en camino. Los pedidos aparecen aquí cuando los envías.',
    overdueInvoices: 'No hay ninguna factura vencida.',
    pendingLeave: 'No hay solicitudes pendientes de decisión.',
  },
  firstSteps: {
    title: 'Primeros pasos · {{done}} de {{total}}',
    done: 'Listo',
    company: {
      title: 'Añade la dirección de tu empresa',
      hint: 'Aparece en presupuestos y facturas',
    },
    team: {
      title: 'Invita a tu equipo',
      hint: 'Cada rol ve solo lo que necesita',
    },
    customers: {
      title: 'Añade tus clientes',
      hint: 'Escribe uno o importa una hoja de cálculo',
    },
    items: {
      title: 'Registra tu stock',
      hint: 'Paneles, inversores y sus precios',
    },
    project: {
      title: 'Crea tu primer proyecto',
      hint: 'Una plantilla planifica sus tareas',
    },
  },
};
