export const settings = {
  title: 'Settings',
  more: {
    business: 'Business',
    company: 'Company',
    Accounting: {
      title: 'Accounting',
      subtitle: 'Invoices, payments, expenses, orders',
    },
    Hr: {
      title: 'HR',
      subtitle: 'Employees, attendance, leave',
    },
    Reports: {
      title: 'Reports',
      subtitle: 'Charts, tables and CSV export',
    },
    UserList: {
      title: 'Users',
      subtitle: 'Invites and roles',
    },
    CompanySettings: {
      title: 'Company details',
      subtitle: 'Address, tax, payment terms',
    },
    AuditLog: {
      title: 'Audit log',
      subtitle: 'Who changed what, and when',
    },
    Settings: {
      title: 'Settings',
      subtitle: 'Profile, language, sync',
    },
  },
  profile: {
    title: 'Profile',
    hint: 'Only an admin can change your role. To change your password, sign out and choose Forgot password.',
  },
  preferences: 'Preferences',
  digestHint: 'What needs your attention, each day at 7:00',
  myLeave: {
    title: 'My leave',
    subtitle: 'Request days off and follow them',
  },
  device: 'This phone',
  sync: {
    title: 'Sync',
    now: 'Sync now',
  },
  signOut: 'Sign out',
  company: {
    identity: 'On your documents',
    region: 'Region and tax',
    billing: 'Billing and costs',
    name: 'Company name',
    currencyHint: 'It can’t change once you issue an invoice.',
    taxRateHint: 'New quotes and invoices start with this rate.',
    timeZoneHint: 'Decides when your working day starts and ends.',
    termsHint: 'Sets the due date of new invoices.',
    instructionsHint: 'Printed on invoices, such as your bank details.',
    labourRateHint:
      'What an hour of field work costs you. Technicians don’t see it.',
    perHour: '{{currency}} / h',
  },
};
