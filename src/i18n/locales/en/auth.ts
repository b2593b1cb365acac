export const auth = {
  appName: 'Sunwright',
  tagline: 'Every solar job, from first call to final payment.',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  passwordTooLong: 'Choose a shorter password',
  forgotPassword: 'Forgot password?',
  sessionEnded: {
    expired:
      'Your session has expired. Sign in again; any changes that were waiting are safe on this phone.',
    deactivated:
      'Your account was deactivated, so the company’s records were removed from this phone. Ask your admin.',
  },
  server: {
    title: 'Server',
    welcomeTitle: 'Connect to your company',
    label: 'Server address',
    hint: 'Your company runs its own Sunwright server. Your admin has the address.',
    connect: 'Connect',
    change: 'Change server: {{host}}',
    malformed: 'Enter an address like solar.example.com',
    insecure: 'The address must start with https://',
    unreachable:
      'No Sunwright server answered. Check the address and your connection, then try again.',
  },
  code: 'Code',
  requestReset: {
    heading: 'We’ll email you a code',
    message: 'Enter the email that you sign in with.',
    submit: 'Send code',
  },
  reset: {
    title: 'Reset password',
    heading: 'Check your email',
    message:
      'If {{email}} has an account, a code is on its way. It works for 30 minutes.',
    submit: 'Set password',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  invite: {
    title: 'Use an invite',
    heading: 'Join your team',
    message:
      'Enter the code from your invite email and choose a password. If the code is over 7 days old, ask your admin to resend it.',
    submit: 'Join',
  },
  setup: {
    action: 'Set up a company',
    title: 'Company Setup',
    company: 'Your company',
    account: 'Your admin account',
    userName: 'Your name',
    submit: 'Create company',
  },
};
