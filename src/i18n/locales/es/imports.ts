import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  customers: {
    title: 'Importar clientes',
    heading: 'Trae a tus clientes',
    columns:
      'Un nombre y un teléfono o un correo. Las direcciones, el tejado y los kWh mensuales son opcionales.',
    sources:
      'QuickBooks, Xero, Jobber, Zoho, Contactos de Google, Sunwright o tu propia hoja.',
    submit_one: 'Importar {{amount}} cliente',
    submit_other: 'Importar {{amount}} clientes',
    imported_one: '{{amount}} cliente importado',
    imported_other: '{{amount}} clientes importados',
  },
  items: {
    title: 'Importar artículos',
    heading: 'Trae tu inventario',
    columns:
      'Un nombre. El SKU, el coste, el precio, las existencias y el punto de pedido son opcionales.',
    sources:
      'QuickBooks, Xero, Zoho, Odoo, ERPNext, Sunwright o tu propia hoja.',
    submit_one: 'Importar {{amount}} artículo',
    submit_other: 'Importar {{amount}} artículos',
    imported_one: '{{amount}} artículo importado',
    imported_other: '{{amount}} artículos importados',
  },
  pick: {
    message: 'Revisas cada fila antes de añadir nada.',
    action: 'Elegir un archivo CSV',
    another: 'Elegir otro archivo',
    sourcesTitle: 'Lee exportaciones de',
    columnsTitle: 'Cada fila necesita',
    formatTitle: 'Guárdalo como «CSV UTF-8»',
    format: 'Hasta 25.000 filas y 10 MB. Se omite lo que ya tienes.',
  },
  columns: {
    tab: 'Columnas',
    rowCount_one: '{{amount}} fila',
    rowCount_other: '{{amount}} filas',
    headerRow: 'encabezados en la fila {{rowNumber}}',
    matched: 'Asignadas · toca para cambiar',
    unmatched: 'Sin columna',
    unused: 'No se importan: {{columns}}',
    unnamed: 'Columna {{position}}',
    none: 'No importar',
    noValues: 'Sin valores',
    defaultType: 'Añadir las filas sin tipo como',
    next: 'Ver las filas',
  },
  fields: {
    first_name: 'Nombre de pila',
    last_name: 'Apellidos',
    company: 'Empresa',
  },
  preview: {
    tab: 'Vista previa',
    checking: 'Revisando cada fila…',
    refused: 'Aún no se puede importar este archivo',
    nothingNew: 'Nada nuevo que importar',
    row: 'Fila {{rowNumber}}',
    rowIssue: 'Fila {{rowNumber}}: {{cause}}',
    invalidNotice_one: '{{amount}} fila no se puede importar',
    invalidNotice_other: '{{amount}} filas no se pueden importar',
    review: 'Revisar',
    separatorTitle: '¿Qué significa {{value}}?',
    separatorMessage:
      'El archivo no indica si el signo separa miles o decimales. Tu elección se aplica a todos los números así.',
    separatorRequired: 'Elige miles o decimales',
    cost: 'Coste {{amount}}',
    price: 'Precio {{amount}}',
    asThousands: 'Miles: {{value}}',
    asDecimals: 'Decimales: {{value}}',
  },
  groups: {
    ready: 'Nuevas',
    invalid: 'No válidas',
    duplicates: 'Duplicadas',
    warnings: 'Avisos',
    skipped: 'Ignoradas',
  },
  groupHints: {
    invalid:
      'Estas filas se omiten. Corrígelas en el archivo y vuelve a importarlo: nada se añade dos veces.',
    duplicates: 'Estas filas se omiten. Lo que ya tienes no cambia.',
    warnings: 'Estas filas se importan como se indica.',
    skipped: 'Estas filas no contienen registros.',
  },
  progress: {
    title: 'Importando',
    count: '{{saved}} de {{total}}',
    message: 'Si paras o sales, importa el mismo archivo para añadir el resto.',
    stop: 'Parar',
  },
  summary: {
    stopped:
      'La importación se detuvo. Importa el mismo archivo para añadir el resto.',
    synced: 'Todo está sincronizado con tu equipo.',
    syncing:
      'Guardado en este teléfono, con {{amount}} por sincronizar. Puedes seguir trabajando.',
    rejected:
      'Algunos cambios no se aceptaron. Toca el aviso de arriba para revisarlos.',
    added: 'Añadidas',
    remaining: 'Aún sin importar',
    leftOut: 'Omitidas',
  },
  issues: {
    unreadable_file:
      'No se pudo abrir el archivo. Guarda una copia en este teléfono y vuelve a elegirlo.',
    file_too_large:
      'El archivo supera los 10 MB. Divídelo en archivos más pequeños.',
    too_many_rows:
      'El archivo tiene más de 25.000 filas. Divídelo en archivos más pequeños.',
    too_many_columns:
      'El archivo tiene más de 500 columnas. Quita las que no necesites.',
    invalid_encoding:
      'El archivo no es texto UTF-8. Ábrelo en tu hoja de cálculo y guárdalo como «CSV UTF-8».',
    no_rows: 'El archivo está vacío o no tiene filas bajo los encabezados.',
    unclosed_quote:
      'Hay unas comillas (") sin cerrar y las filas se mezclan. Ciérralas o quítalas.',
    changed_header:
      'Aquí empieza otra tabla con otras columnas. Guarda cada tabla en su propio archivo.',
    missing_name_column:
      'No se encontró la columna del nombre. Elige la que contiene los nombres.',
    missing_contact_column:
      'No se encontró ninguna columna de teléfono ni de correo. Elige al menos una.',
    duplicate_column:
      'Hay más de una columna «{{column}}». Elige cuál importar.',
    too_many_cells:
      'Hay más celdas que encabezados. Puede que un valor con coma o punto y coma necesite comillas.',
    too_few_cells:
      'Hay menos celdas que encabezados y los valores pueden estar desplazados. Revisa la fila en una hoja de cálculo y guarda de nuevo.',
    missing_name: 'Falta el nombre.',
    missing_contact: 'Hace falta un teléfono o un correo.',
    invalid_phone: '{{column}}: «{{value}}» no es un teléfono.',
    invalid_email: '{{column}}: «{{value}}» no es un correo.',
    invalid_value:
      '{{column}}: «{{value}}» no es un valor válido para esta columna.',
    invalid_number: '{{column}}: «{{value}}» no es un número.',
    negative_number: '{{column}}: {{value}} es negativo. Escribe 0 o más.',
    ambiguous_number:
      '{{column}}: {{value}} es ambiguo. El separador puede ser de miles o de decimales.',
    number_too_large: '{{column}}: {{value}} es demasiado grande.',
    text_too_long: '«{{value}}» es demasiado largo.',
    shortened_number:
      '{{column}}: la hoja de cálculo lo convirtió en {{value}} y perdió dígitos. Da formato de texto a la columna y vuelve a escribirlo.',
    unstocked_quantity:
      '{{column}} es {{value}}, pero el artículo no lleva existencias.',
    duplicate_row: 'Duplicado de la fila {{otherRowNumber}}.',
    duplicate_sku: 'Repite el SKU de la fila {{otherRowNumber}}, {{value}}.',
    existing_record: 'Ya está en Sunwright como {{value}}.',
    missing_sku: 'No hay SKU, así que se usa el nombre.',
    missing_cost: 'No hay coste, así que el stock inicial se valora en 0.',
    rounded_number:
      '{{column}}: {{value}} tiene demasiados decimales y se redondea.',
    other_currency:
      '{{column}}: {{value}} no está en la moneda de tu empresa y no se convierte.',
    several_values: '{{column}}: de varios valores, solo se guarda {{value}}.',
    unknown_category:
      '«{{value}}» no es una categoría de Sunwright, así que el artículo va a Otro.',
    unknown_type:
      '{{column}}: «{{value}}» no es un tipo conocido, así que la fila cuenta como sin tipo.',
    unknown_stock_type:
      '{{column}}: «{{value}}» no es un tipo conocido, así que el artículo lleva existencias.',
    additional_site:
      'Otra propiedad de {{value}}. Cada instalación es un cliente aparte.',
    shared_contact:
      'Tiene el mismo teléfono o correo que {{value}} y se añade por separado.',
    repeated_header: 'Repite los encabezados.',
    total_row: 'Un total.',
    footer_row: 'Una nota bajo la tabla.',
  },
};
