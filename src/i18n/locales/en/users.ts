export const users = {
  title: 'Users',
  search: 'Search users',
  you: '{{name}} (you)',
  sections: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  statuses: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  empty: {
    title: 'Bring in your team',
    message:
      'Each person gets a code by email, and sees only what their role needs.',
  },
  roles: {
    admin: 'Everything, including users and company details',
    project_manager: 'Plans projects, assigns tasks and follows costs',
    technician: 'Their own tasks and projects, with no prices',
    sales: 'Leads, customers, quotes and support tickets',
    store: 'Items, stock movements and purchase orders',
    accountant: 'Invoices, payments, expenses and financial reports',
    hr: 'Employees, attendance and leave',
  },
  invite: {
    title: 'Invite user',
    employee: 'Existing employee',
    employeeHint: 'Keeps their attendance and leave in one record.',
    hint: 'They’ll get a code that works for 7 days. In the app they connect to {{host}} and choose Use an invite.',
    submit: 'Send invite',
    sent: 'Invite sent to {{email}}',
    resend: 'Resend invite',
    pending: 'The invite hasn’t been used yet. A code works for 7 days.',
  },
  lastSync: {
    label: 'Last sync',
    never: 'Never',
    unknown: 'Unknown without a connection',
  },
  openTasks: 'Open tasks',
  moreTasks: 'Show more',
  lastAdmin: {
    title: '{{name}} is the only admin',
    message:
      'The company needs at least one active admin. Make someone else an admin first.',
  },
  ownRole: {
    title: 'Change your own role?',
    message:
      'You’ll no longer manage users, and only another admin can undo this.',
    confirm: 'Change role',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'They’ll be signed out. Work on their phone that hasn’t synced waits there until you reactivate them.',
    lastSync: 'Last sync: {{time}}',
    tasks_one: '{{count}} open task to reassign',
    tasks_other: '{{count}} open tasks to reassign',
    inviteMessage: 'Their invite code will stop working.',
    notice: 'This person can’t sign in. Their past work stays on record.',
  },
  reactivate: 'Reactivate',
};
