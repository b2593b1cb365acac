export const customers = {
  search: 'Search by name or phone',
  add: 'Add customer',
  empty: {
    title: 'Add your first customer',
    message:
      'Keep each site, quote, invoice and ticket together, with or without a signal.',
  },
  form: {
    newTitle: 'New customer',
    editTitle: 'Edit customer',
    contactRequired: 'Enter a phone or an email',
  },
  fields: {
    name: 'Name',
    type: 'Type',
    phone: 'Phone',
    email: 'Email',
    site_address: 'Site address',
    monthly_kwh: 'Monthly consumption',
  },
};
