import type { quotes as english } from '../en/quotes';

export const quotes: typeof english = {
  title: 'Presupuestos',
  add: 'Nuevo presupuesto',
  search: 'Buscar por cliente o número',
  draftTitle: 'Borrador de presupuesto',
  numberPending: 'Número pendiente',
  variation: 'Ampliación',
  system: 'Sistema',
  pipeline_one: '{{count}} presupuesto, con impuestos',
  pipeline_other: '{{count}} presupuestos, con impuestos',
  units: {
    yield: 'kWh/kWp',
  },
  filters: {
    all: 'Todos',
    open: 'Abiertos',
    followUpDue: 'Seguimiento',
    awaitingProject: 'Sin proyecto',
    won: 'Ganados',
    lost: 'Perdidos',
  },
  empty: {
    title: 'Aún no hay presupuestos',
    message:
      'Valora un sistema con tu catálogo, muestra la amortización y consigue la firma en el acto.',
    readOnlyMessage:
      'Los presupuestos aparecerán aquí cuando el equipo comercial los cree.',
  },
  fields: {
    panel_count: 'Paneles',
    specific_yield: 'Rendimiento anual',
    price_per_kwh: 'Precio de la electricidad',
    owner_id: 'Comercial',
    signer_name: 'Nombre completo',
    label: 'Nombre',
    amount: 'Importe sin impuestos',
    stage: 'Vencimiento',
  },
  form: {
    editTitle: 'Editar presupuesto',
    newVariation: 'Nueva ampliación',
    variationNotice:
      'Trabajo adicional en {{project}}. Al ganarse, se suma al contrato.',
    followUp: 'Seguimiento',
    ownerHint: 'Recibe el recordatorio en su correo de la mañana.',
    yieldHint:
      'Desde unos 700 en zonas nubladas hasta 1700 en las más soleadas.',
  },
  estimate: {
    title: 'Estimación',
    production: 'kWh al año',
    saving: 'ahorro anual',
    payback: 'años de retorno',
    missingInputs:
      'Indica la potencia, el rendimiento y el precio de la electricidad para ver el ahorro y la amortización.',
  },
  schedule: {
    title: 'Plan de pagos',
    titleBeforeTax: 'Plan de pagos, sin impuestos',
    add: 'Añadir pago',
    edit: 'Editar {{label}}',
    hint: 'Importes sin impuestos. El último pago cubre el resto.',
    deposit: 'Anticipo',
    installation: 'Instalación',
    finalPayment: 'Pago final',
    fullPayment: 'Pago total',
    singlePreset: 'Pago único',
  },
  triggers: {
    acceptance: 'Al aceptar',
    survey: 'Tras la visita',
    design: 'Tras el diseño',
    permit: 'Tras los permisos',
    procurement: 'Tras las compras',
    installation: 'Tras la instalación',
    inspection: 'Tras la inspección',
    commissioning: 'Tras la puesta en marcha',
  },
  detail: {
    total: 'Total con impuestos',
    validUntil: 'Válido hasta el {{date}}',
    expired: 'Caducó el {{date}}',
    wonOn: 'Ganado el {{date}}',
    lostOn: 'Perdido el {{date}}',
    call: 'Llamar a {{name}}',
    followUp: 'Seguimiento: {{date}}',
    noFollowUp: 'Sin seguimiento previsto',
    createdProject: 'Proyecto de este presupuesto',
    variedProject: 'Ampliación de este proyecto',
    awaitingProject: 'Listo para un jefe de proyecto',
  },
  actions: {
    edit: 'Editar',
    send: 'Enviar',
    sign: 'Firmar ahora',
    sharePdf: 'Compartir PDF',
    markSent: 'Marcar como enviado',
    markWon: 'Marcar como ganado',
    markLost: 'Marcar como perdido',
    returnToDraft: 'Volver a borrador',
    duplicate: 'Duplicar',
    delete: 'Eliminar',
    createProject: 'Crear proyecto',
  },
  statusSaved: {
    draft: 'De nuevo en borrador',
    sent: 'Marcado como enviado',
    won: 'Marcado como ganado',
    lost: 'Marcado como perdido',
  },
  won: {
    title: '¿Marcar {{name}} como ganado?',
    message:
      'Un presupuesto ganado es definitivo. Los cambios posteriores van en una ampliación.',
  },
  lost: {
    title: '¿Por qué se perdió?',
    reasons: {
      price: 'Demasiado caro',
      competitor: 'Eligió a otro instalador',
      postponed: 'Aplazado',
      roof: 'Tejado no apto',
      financing: 'Sin financiación',
      noReply: 'Sin respuesta',
    },
  },
  signing: {
    title: 'Aceptar el presupuesto',
    statement:
      'Al firmar, acepto este presupuesto de {{company}}, con los conceptos y pagos siguientes.',
    submit: 'Aceptar y firmar',
    saved: 'Presupuesto firmado',
    signedBy: 'Firmado por {{name}}',
    expired:
      'Este presupuesto ha caducado. Revisa los precios antes de firmar.',
  },
  milestones: {
    title: 'Hitos',
    add: 'Añadir hito',
    newTitle: 'Nuevo hito',
    editTitle: 'Editar hito',
    empty: 'Aún no hay hitos. Cada uno prepara su factura al terminar su fase.',
    emptyWithQuote:
      'Aún no hay hitos. Un proyecto nuevo los recibe de su presupuesto al sincronizarse.',
    noQuotes:
      'Presupuesta el trabajo adicional como ampliación. Al ganarse, se suma al contrato.',
    triggerHint:
      'La factura se prepara en ese momento, o de inmediato si el proyecto ya lo ha superado.',
    unbilled: 'Sin facturar',
    invoiceRemoved: 'Factura anulada o eliminada',
    redraft: 'Volver a preparar la factura',
    drafted: 'Factura preparada',
    belowContract: 'Hay {{amount}} del contrato sin hito.',
    aboveContract: 'Los hitos superan el contrato en {{amount}}.',
  },
};
