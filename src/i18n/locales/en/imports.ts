export const imports = {
  customers: {
    title: 'Import customers',
    heading: 'Bring your customers with you',
    columns:
      'A name, and a phone or an email. Addresses, roof type and monthly kWh are optional.',
    sources:
      'QuickBooks, Xero, Jobber, Zoho, Google Contacts, Sunwright or your own sheet.',
    submit_one: 'Import {{amount}} customer',
    submit_other: 'Import {{amount}} customers',
    imported_one: '{{amount}} customer imported',
    imported_other: '{{amount}} customers imported',
  },
  items: {
    title: 'Import items',
    heading: 'Bring your stock list with you',
    columns:
      'A name. SKU, cost, price, quantity on hand and reorder level are optional.',
    sources:
      'QuickBooks, Xero, Zoho, Odoo, ERPNext, Sunwright or your own sheet.',
    submit_one: 'Import {{amount}} item',
    submit_other: 'Import {{amount}} items',
    imported_one: '{{amount}} item imported',
    imported_other: '{{amount}} items imported',
  },
  pick: {
    message: 'You check every row before anything is added.',
    action: 'Choose a CSV file',
    another: 'Choose another file',
    sourcesTitle: 'Reads exports from',
    columnsTitle: 'Each row needs',
    formatTitle: 'Save it as “CSV UTF-8”',
    format:
      'Up to 25,000 rows and 10 MB. Anything you already have is skipped.',
  },
  columns: {
    tab: 'Columns',
    rowCount_one: '{{amount}} row',
    rowCount_other: '{{amount}} rows',
    headerRow: 'headings in row {{rowNumber}}',
    matched: 'Matched · tap to change',
    unmatched: 'No column chosen',
    unused: 'Not imported: {{columns}}',
    unnamed: 'Column {{position}}',
    none: 'Don’t import',
    noValues: 'No values',
    defaultType: 'Add rows with no type as',
    next: 'Preview rows',
  },
  fields: {
    first_name: 'First name',
    last_name: 'Last name',
    company: 'Company',
  },
  preview: {
    tab: 'Preview',
    checking: 'Checking every row…',
    refused: 'This file can’t be imported yet',
    nothingNew: 'Nothing new to import',
    row: 'Row {{rowNumber}}',
    rowIssue: 'Row {{rowNumber}}: {{cause}}',
    invalidNotice_one: '{{amount}} row can’t be imported',
    invalidNotice_other: '{{amount}} rows can’t be imported',
    review: 'Review',
    separatorTitle: 'What does {{value}} mean?',
    separatorMessage:
      'The file doesn’t show whether the mark is for thousands or decimals. Your choice applies to all such numbers.',
    separatorRequired: 'Choose thousands or decimals',
    cost: 'Cost {{amount}}',
    price: 'Price {{amount}}',
    asThousands: 'Thousands: {{value}}',
    asDecimals: 'Decimals: {{value}}',
  },
  groups: {
    ready: 'New',
    invalid: 'Invalid',
    duplicates: 'Duplicates',
    warnings: 'Notes',
    skipped: 'Ignored',
  },
  groupHints: {
    invalid:
      'These rows are left out. Fix them in the file and import it again: nothing is added twice.',
    duplicates:
      'These rows are left out. What you already have stays as it is.',
    warnings: 'These rows are imported as described.',
    skipped: 'These rows hold no record.',
  },
  progress: {
    title: 'Importing',
    count: '{{saved}} of {{total}}',
    message:
      'If you stop or leave, import the same file again to add the rest.',
    stop: 'Stop',
  },
  summary: {
    stopped:
      'The import stopped early. Import the same file again to add the rest.',
    synced: 'Everything is synced with your team.',
    syncing:
      'Saved on this phone, with {{amount}} still to sync. You can keep working.',
    rejected:
      'Some changes weren’t accepted. Tap the banner above to review them.',
    added: 'Added',
    remaining: 'Not yet imported',
    leftOut: 'Left out',
  },
  issues: {
    unreadable_file:
      'The file couldn’t be opened. Save a copy on this phone and choose it again.',
    file_too_large:
      'The file is larger than 10 MB. Split it into smaller files.',
    too_many_rows:
      'The file has more than 25,000 rows. Split it into smaller files.',
    too_many_columns:
      'The file has more than 500 columns. Remove those you don’t need.',
    invalid_encoding:
      'The file isn’t UTF-8 text. Open it in your spreadsheet and save it as “CSV UTF-8”.',
    no_rows: 'The file is empty, or has no rows below its headings.',
    unclosed_quote:
      'A quote mark (") isn’t closed, so rows run together. Close it or remove it.',
    changed_header:
      'A second table with other columns starts here. Save each table as its own file.',
    missing_name_column:
      'No name column was found. Choose the column that holds the names.',
    missing_contact_column:
      'No phone or email column was found. Choose at least one.',
    duplicate_column:
      'More than one column is called “{{column}}”. Choose the one to import.',
    too_many_cells:
      'There are more cells than column headings. A value with a comma or semicolon may need quotes around it.',
    too_few_cells:
      'There are fewer cells than column headings, so values may be in the wrong columns. Check the row in a spreadsheet and save again.',
    missing_name: 'The name is missing.',
    missing_contact: 'A phone or an email is required.',
    invalid_phone: '{{column}}: “{{value}}” isn’t a phone number.',
    invalid_email: '{{column}}: “{{value}}” isn’t an email address.',
    invalid_value:
      '{{column}}: “{{value}}” isn’t a value this column can hold.',
    invalid_number: '{{column}}: “{{value}}” isn’t a number.',
    negative_number: '{{column}}: {{value}} is negative. Enter 0 or more.',
    ambiguous_number:
      '{{column}}: {{value}} is ambiguous. Its separator could mark thousands or decimals.',
    number_too_large: '{{column}}: {{value}} is too large.',
    text_too_long: '“{{value}}” is too long.',
    shortened_number:
      '{{column}}: the spreadsheet turned this into {{value}} and lost digits. Format the column as text and type it again.',
    unstocked_quantity:
      '{{column}} is {{value}}, but the item isn’t kept in stock.',
    duplicate_row: 'Duplicate of row {{otherRowNumber}}.',
    duplicate_sku: 'Duplicate of the SKU in row {{otherRowNumber}}, {{value}}.',
    existing_record: 'Already in Sunwright as {{value}}.',
    missing_sku: 'There is no SKU, so the name is used as the SKU.',
    missing_cost: 'There is no cost, so the opening stock is valued at 0.',
    rounded_number:
      '{{column}}: {{value}} has too many decimals and is rounded.',
    other_currency:
      '{{column}}: {{value}} isn’t in your company’s currency, and isn’t converted.',
    several_values: '{{column}}: of several values, only {{value}} is kept.',
    unknown_category:
      '“{{value}}” isn’t a Sunwright category, so the item goes under Other.',
    unknown_type:
      '{{column}}: “{{value}}” is neither Lead nor Customer, so the row counts as having no type.',
    unknown_stock_type:
      '{{column}}: “{{value}}” isn’t a known type, so the item is kept in stock.',
    additional_site:
      'Another property of {{value}}. Each site is its own customer.',
    shared_contact:
      'Has the same phone or email as {{value}}, and is added separately.',
    repeated_header: 'Repeats the column headings.',
    total_row: 'A total.',
    footer_row: 'A note below the table.',
  },
};
