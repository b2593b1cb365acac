export const schedule = {
  title: 'Schedule',
  assign: 'Assign',
  assignTask: 'Assign {{title}}',
  assigned: 'Task assigned',
  checkedIn: 'Checked in {{time}}',
  notCheckedIn: 'Not checked in yet',
  noCheckIn: 'No check-in',
  noTasks: 'Nothing scheduled',
  tasks_one: '{{count}} task',
  tasks_other: '{{count}} tasks',
  backOn: 'Back {{date}}',
  empty: {
    title: 'Nothing scheduled',
    message: 'Tasks due on this day appear here, with who is doing them.',
  },
};
