import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  search: 'Buscar por nombre o teléfono',
  add: 'Añadir cliente',
  askToAdd:
    'Todavía no hay clientes. Pide a ventas o a un administrador que añada uno.',
  import: 'Importar de una hoja de cálculo',
  editBillingAddress: 'Editar dirección de facturación',
  sameAsSite: 'Igual que la obra',
  monthlyKwh: '{{value}} kWh al mes',
  quotes: 'Presupuestos',
  openQuotes_one: '{{count}} abierto',
  openQuotes_other: '{{count}} abiertos',
  openTickets_one: '{{count}} abierta',
  openTickets_other: '{{count}} abiertas',
  filters: {
    all: 'Todos',
    lead: 'Potenciales',
    customer: 'Clientes',
    archived: 'Archivados',
  },
  empty: {
    title: 'Añade tu primer cliente',
    allArchived: 'Todos los clientes están archivados',
    message:
      'Reúne cada obra, presupuesto, factura e incidencia, con o sin cobertura.',
  },
  form: {
    newTitle: 'Nuevo cliente',
    editTitle: 'Editar cliente',
    site: 'Obra',
    billing: 'Facturación',
    contactHint: 'Basta con un teléfono o un correo.',
    contactRequired: 'Escribe un teléfono o un correo',
    roofPlaceholder: 'Teja, pizarra, chapa, plana…',
    sameAsSiteHint: 'Usar la dirección de la obra en las facturas',
    duplicate: {
      phone: '{{name}} tiene este teléfono',
      email: '{{name}} tiene este correo',
      view: 'Ver',
    },
  },
  actions: {
    call: 'Llamar',
    email: 'Correo',
    quote: 'Oferta',
    directions: 'Ruta',
  },
  tabs: {
    profile: 'Perfil',
    projects: 'Proyectos',
    tickets: 'Incidencias',
    invoices: 'Facturas',
    history: 'Historial',
  },
  profile: {
    contact: 'Contacto',
    details: 'Detalles',
    siteDirections: 'Obra · Cómo llegar',
    notSet: 'Sin indicar',
    added: 'Alta',
    noQuotes: 'Aún no hay presupuestos',
    firstQuote: 'Presupuesta una instalación',
  },
  projects: {
    add: 'Añadir proyecto',
    emptyTitle: 'Aún no hay proyectos',
    emptyMessage: 'Aquí verás las instalaciones de este cliente y su avance.',
  },
  tickets: {
    add: 'Nueva incidencia',
    emptyTitle: 'Sin incidencias',
    emptyMessage:
      'Abre una incidencia cuando este cliente tenga una avería o una duda.',
  },
  invoices: {
    add: 'Nueva factura',
    emptyTitle: 'Aún no hay facturas',
    emptyMessage:
      'Aquí verás las facturas de este cliente y lo que queda por cobrar.',
    owed: '{{amount}} por cobrar',
    owedAndOverdue: '{{amount}} por cobrar, con {{overdue}} vencidos',
    overdue: '{{overdue}} vencidos',
  },
  history: {
    added: 'Añadido a tus contactos',
    addedBy: 'por {{name}}',
    quote: {
      draft: 'Presupuesto en borrador',
      sent: 'Presupuesto enviado',
      won: 'Presupuesto aceptado',
      lost: 'Presupuesto perdido',
    },
    projectCreated: 'Proyecto creado',
    projectCompleted: 'Proyecto completado',
    invoiceDrafted: 'Factura en borrador',
    invoiceIssued: '{{number}} emitida',
    due: 'Vence el {{date}}',
    payment: 'Pago recibido',
    refund: 'Pago devuelto',
    siteVisit: 'Visita técnica',
  },
  delete: {
    message:
      'También se eliminan sus incidencias y presupuestos. No se puede deshacer.',
    inUse: 'Este cliente tiene proyectos o facturas.',
  },
};
