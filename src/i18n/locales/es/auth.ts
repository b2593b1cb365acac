import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  appName: 'Sunwright',
  tagline: 'Cada obra solar, de la primera llamada al último pago.',
  signIn: 'Iniciar sesión',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos 8 caracteres.',
  passwordTooLong: 'Elige una contraseña más corta',
  forgotPassword: '¿Olvidaste la contraseña?',
  sessionEnded: {
    expired:
      'Tu sesión ha caducado. Vuelve a iniciarla; los cambios pendientes siguen en este teléfono.',
    deactivated:
      'Tu cuenta se desactivó y los datos de la empresa se borraron de este teléfono. Habla con tu administrador.',
  },
  server: {
    title: 'Servidor',
    welcomeTitle: 'Conéctate a tu empresa',
    label: 'Dirección del servidor',
    hint: 'Tu empresa tiene su propio servidor de Sunwright. Tu administrador conoce la dirección.',
    connect: 'Conectar',
    change: 'Cambiar de servidor: {{host}}',
    malformed: 'Escribe una dirección como solar.example.com',
    insecure: 'La dirección debe empezar por https://',
    unreachable:
      'Ningún servidor de Sunwright ha respondido. Revisa la dirección y la conexión, y vuelve a intentarlo.',
  },
  code: 'Código',
  requestReset: {
    heading: 'Te enviaremos un código',
    message: 'Escribe el correo con el que inicias sesión.',
    submit: 'Enviar código',
  },
  reset: {
    title: 'Restablecer contraseña',
    heading: 'Revisa tu correo',
    message:
      'Si {{email}} tiene una cuenta, recibirá un código válido durante 30 minutos.',
    submit: 'Guardar contraseña',
    resend: 'Enviar otro código',
    resent: 'Hemos enviado otro código',
  },
  invite: {
    title: 'Usar una invitación',
    heading: 'Únete a tu equipo',
    message:
      'Escribe el código de tu invitación y elige una contraseña. Si tiene más de 7 días, pide otro a tu administrador.',
    submit: 'Unirme',
  },
  setup: {
    action: 'Crear una empresa',
    title: 'Alta de empresa',
    company: 'Tu empresa',
    account: 'Tu cuenta de administrador',
    userName: 'Tu nombre',
    submit: 'Crear empresa',
  },
};
