import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Sunwright',
  tagline: 'Cada instalación solar, de la primera llamada al último pago.',
  signIn: 'Iniciar sesión',
  email: 'Correo',
  password: 'Contraseña',
};
