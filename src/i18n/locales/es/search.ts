import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Nombre o número',
  hintsTitle: 'Puedes buscar',
  tables: {
    customers: 'Clientes',
    projects: 'Proyectos',
    invoices: 'Facturas',
    items: 'Artículos',
    equipment: 'Equipos instalados',
  },
  hints: {
    customers: 'Por nombre o teléfono',
    projects: 'Por nombre, dirección o cliente',
    invoices: 'Por número, cliente o total',
    items: 'Por nombre o SKU',
    equipment: 'Por número de serie, desde cuatro caracteres',
  },
};
