import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  search: 'Buscar por nombre o teléfono',
  add: 'Añadir cliente',
  empty: {
    title: 'Añade tu primer cliente',
    message:
      'Reúne cada obra, presupuesto, factura e incidencia, con o sin cobertura.',
  },
  form: {
    newTitle: 'Nuevo cliente',
    editTitle: 'Editar cliente',
    contactRequired: 'Escribe un teléfono o un correo',
  },
  fields: {
    name: 'Nombre',
    type: 'Tipo',
    phone: 'Teléfono',
    email: 'Correo',
    site_address: 'Dirección de la obra',
    monthly_kwh: 'Consumo mensual',
  },
};
