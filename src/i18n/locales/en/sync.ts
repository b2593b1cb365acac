export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  synced: 'Synced',
  status: {
    online: 'Online',
    offline: 'Offline',
    server: 'Can’t reach the server',
    storage: 'Can’t store updates',
  },
  hints: {
    offline:
      'Keep working. Your changes are saved on this phone and are sent when you’re back online.',
    server:
      'Your changes are safe on this phone. If you’re on Wi-Fi, check whether it wants you to sign in first.',
    storage: 'Free up some space on this phone, then try again.',
  },
  attention: 'Needs your attention',
  waiting_one: '{{count, number}} change waiting',
  waiting_other: '{{count, number}} changes waiting',
  empty: {
    title: 'Nothing waiting',
    message:
      'Changes that you make without a signal wait here until they are sent.',
  },
  change: {
    insert: 'Added',
    delete: 'Deleted',
    update: 'Changed: {{fields}}',
    deleteOf: 'Deleted: {{name}}',
  },
  answers: {
    true: 'Done',
    pass: 'Passed',
    fail: 'Failed',
  },
  error: {
    notApplied:
      'Your change ({{time}}) wasn’t applied. What you entered is kept here.',
    stockLeft: 'Only {{quantity}} left.',
    noStockLeft: 'None left.',
    photos_one: '{{count}} photo wasn’t uploaded.',
    photos_other: '{{count}} photos weren’t uploaded.',
    editAndRetry: 'Edit and retry',
    retryAll: 'Retry all',
    discardAll: 'Discard all',
    retried: 'Saved to send again',
  },
  discard: {
    title: 'Discard your change to {{name}}?',
    allTitle: 'Discard all {{count, number}} refused changes?',
    message:
      'What you entered, and any photos with it, will be removed from this phone. This can’t be undone.',
  },
  lost: {
    title: 'A newer edit was kept',
    yours: 'Yours',
    kept: 'Kept',
    useMine: 'Use mine',
    blank: 'Left blank',
  },
  retry: {
    missingRecord: 'No longer available',
    leaveOut: 'Leave out {{name}}',
    putBack: 'Put back {{name}}',
    leftOut: 'Left out, and discarded when you retry',
    related_one: '{{count}} related change is sent with it.',
    related_other: '{{count}} related changes are sent with it.',
    itemNames: {
      SalesLine: 'Line',
      OrderLine: 'Line',
      Instalment: 'Instalment',
      TemplateTask: 'Task',
      TemplateChecklistItem: 'Step',
    },
    addEntry: 'Add to {{label}}',
    removeEntry: 'Remove {{name}}',
    timeOf: '{{label}}, time',
    newTotal:
      'The total is now {{total}}, not {{previousTotal}}. Retry only if it’s right.',
    signAgain: 'The total has changed, so the customer signs again.',
    moveTo: 'Move this work to',
    moveHint:
      'Hours, check-ins, notes, photos, materials and answers move. The other task keeps its own status.',
    noTasks:
      'You have no other task. Ask your manager for one; this work stays here until then.',
  },
  toast: {
    lost: '{{name}}: a newer edit was kept. Tap to review.',
    statusLost: '{{name}}: someone else’s status change was kept.',
    won: '{{name}}: your edit replaced someone else’s.',
    merged: '{{name}}: your edit was merged with someone else’s.',
    many: '{{count, number}} records were also edited by someone else. The newer edits were kept.',
  },
  roleChange: {
    title: 'Your role is now {{role}}',
    message:
      'If a screen was open that this role can’t use, it was closed, along with anything you hadn’t saved on it.',
  },
  initial: {
    title: 'Getting your company ready',
    message:
      'Your records are being saved on this phone, so that they work without a signal.',
    progress: 'Download progress',
    offline:
      'You’re offline. The download continues when you’re connected again.',
  },
  unreadable: {
    title: 'Can’t open your saved work',
    message:
      'Nothing has been deleted. Free up some space, restart the phone and try again.',
    lastResort:
      'If that doesn’t help, reinstall the app. Everything that had synced comes back; changes that were still waiting must be entered again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your company’s records will be removed from this phone. Signing in again needs a connection.',
    unsent_one:
      '{{count, number}} change hasn’t reached the office. It stays on this phone until you sign in here again.',
    unsent_other:
      '{{count, number}} changes haven’t reached the office. They stay on this phone until you sign in here again.',
  },
};
