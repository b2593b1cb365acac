export const tickets = {
  title: 'Tickets',
  search: 'Search by subject or customer',
  add: 'New ticket',
  edit: 'Edit ticket',
  mine: 'Mine',
  unassigned: 'Unassigned',
  opened: 'Opened {{time}}',
  status: 'Status: {{status}}',
  descriptionHint: 'The technician sees this on a site visit.',
  deleteMessage:
    'Its comments and photos are deleted too. Site visits stay on the project.',
  empty: {
    title: 'No tickets yet',
    message: 'Open a ticket when a customer reports a fault or has a question.',
  },
  noneOpen: {
    title: 'No open tickets',
    message: 'Every ticket is resolved or closed.',
    showAll: 'Show all tickets',
  },
  priorities: {
    low: 'Low priority',
    normal: 'Normal priority',
    high: 'High priority',
  },
  moveTo: {
    open: 'Reopen',
    in_progress: 'Start work',
    resolved: 'Mark resolved',
    closed: 'Close ticket',
  },
  comments: {
    title: 'Comments',
    add: 'Add a comment',
    post: 'Post comment',
    delete: 'Delete comment',
    deleteTitle: 'Delete this comment?',
  },
  visits: {
    title: 'Site visits',
    book: 'Book a site visit',
    bookHint: 'Gives a technician a task',
    none: 'No visit booked',
    noneHint: 'A project manager can book one.',
    chooseSystem: 'Which system?',
    recordSystem: 'Record an older install',
  },
  system: {
    title: 'Older install',
    explanation:
      'A visit belongs to a project. Record this system as a completed one.',
    submit: 'Save and book the visit',
  },
  equipment: 'Equipment',
};
