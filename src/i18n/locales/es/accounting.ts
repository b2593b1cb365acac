import type { accounting as english } from '../en/accounting';

export const accounting: typeof english = {
  lines: {
    title: 'Conceptos',
    description: 'Descripción',
    quantity: 'Cantidad',
    price: 'Precio unitario',
    addLine: 'Añadir línea',
    pickItem: 'Catálogo',
    catalogTitle: 'Elige un artículo',
    remove: 'Quitar la línea {{number}}',
    required: 'Añade al menos una línea',
    addDiscount: 'Añadir descuento',
    applyDiscount: 'Aplicar descuento',
    discount: 'Descuento',
    discountKind: 'Tipo',
    percentage: 'Porcentaje',
    fixedAmount: 'Importe fijo',
    discountHint: 'Se descuenta de {{amount}}, antes de impuestos',
    taxRate: 'Tipo impositivo',
    subtotal: 'Subtotal',
    tax: 'Impuesto {{rate}}',
    total: 'Total',
  },
};
