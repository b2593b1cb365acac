import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  more: {
    business: 'Negocio',
    company: 'Empresa',
    Accounting: {
      title: 'Contabilidad',
      subtitle: 'Facturas, cobros, gastos, pedidos',
    },
    Hr: {
      title: 'RR. HH.',
      subtitle: 'Empleados, asistencia, permisos',
    },
    Reports: {
      title: 'Informes',
      subtitle: 'Gráficos, tablas y exportación CSV',
    },
    UserList: {
      title: 'Usuarios',
      subtitle: 'Invitaciones y roles',
    },
    CompanySettings: {
      title: 'Datos de la empresa',
      subtitle: 'Dirección, impuestos, plazos de pago',
    },
    AuditLog: {
      title: 'Registro de auditoría',
      subtitle: 'Quién cambió qué y cuándo',
    },
    Settings: {
      title: 'Ajustes',
      subtitle: 'Perfil, idioma, sincronización',
    },
  },
  profile: {
    title: 'Perfil',
    hint: 'Solo un administrador puede cambiar tu rol. Para cambiar la contraseña, cierra sesión y elige ¿Olvidaste la contraseña?',
  },
  preferences: 'Preferencias',
  digestHint: 'Lo que requiere tu atención, cada día a las 7:00',
  myLeave: {
    title: 'Mis permisos',
    subtitle: 'Pide días libres y sigue su estado',
  },
  device: 'Este teléfono',
  sync: {
    title: 'Sincronización',
    now: 'Sincronizar ahora',
  },
  signOut: 'Cerrar sesión',
  company: {
    identity: 'En tus documentos',
    region: 'Región e impuestos',
    billing: 'Facturación y costes',
    name: 'Nombre de la empresa',
    currencyHint: 'No podrá cambiar cuando emitas una factura.',
    taxRateHint: 'Los presupuestos y facturas nuevos usan este tipo.',
    timeZoneHint: 'Determina cuándo empieza y termina tu jornada.',
    termsHint: 'Fija el vencimiento de las facturas nuevas.',
    instructionsHint:
      'Se imprimen en las facturas; por ejemplo, tus datos bancarios.',
    labourRateHint:
      'Lo que te cuesta una hora de trabajo en obra. Los técnicos no lo ven.',
    perHour: '{{currency}} / h',
  },
};
