export const companyEvents = {
  adminAdded: {
    type: 'account',
    targetType: 'company',
    en: {
      title: "You're an admin of {{companyName}}",
      body: 'Switch to it in Me to run its roster and callouts.',
    },
    es: {
      title: 'Ahora administras {{companyName}}',
      body: 'Cambia a esta empresa en Yo para gestionar su plantilla y sus convocatorias.',
    },
  },
  adminRemoved: {
    type: 'account',
    targetType: 'company',
    en: {
      title: "You're no longer an admin of {{companyName}}",
      body: 'The owner removed your admin access.',
    },
    es: {
      title: 'Ya no administras {{companyName}}',
      body: 'El propietario retiró tu acceso de administrador.',
    },
  },
  ownershipTransferred: {
    type: 'account',
    targetType: 'company',
    en: {
      title: 'You now own {{companyName}}',
      body: 'You can add and remove its admins.',
    },
    es: {
      title: 'Ahora {{companyName}} es tuya',
      body: 'Puedes agregar y quitar a sus administradores.',
    },
  },
  companyDeleted: {
    type: 'account',
    targetType: 'rosters',
    en: {
      title: '{{companyName}} left Handline',
      body: 'Its roster, opportunities and assignments have ended.',
    },
    es: {
      title: '{{companyName}} dejó Handline',
      body: 'Su plantilla, sus oportunidades y sus asignaciones terminaron.',
    },
  },
};
