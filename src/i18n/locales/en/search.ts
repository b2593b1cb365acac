export const search = {
  placeholder: 'Name or number',
  hintsTitle: 'You can find',
  tables: {
    customers: 'Customers',
    projects: 'Projects',
    invoices: 'Invoices',
    items: 'Items',
    equipment: 'Installed equipment',
  },
  hints: {
    customers: 'By name or phone',
    projects: 'By name, site or customer',
    invoices: 'By number, customer or total',
    items: 'By name or SKU',
    equipment: 'By serial number, from four characters',
  },
};
