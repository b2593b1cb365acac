export const auth = {
  appName: 'Sunwright',
  tagline: 'Every solar job, from first call to final payment.',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
};
