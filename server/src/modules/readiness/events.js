export const readinessEvents = {
  certificationExpiring: {
    type: 'certification',
    targetType: 'profile',
    en: {
      title: '{{certificationCode}} expires {{expiryDate}}',
      body: 'Renew it and add the new one to your profile to keep getting offers.',
    },
    es: {
      title: '{{certificationCode}} vence el {{expiryDate}}',
      body: 'Renueva la certificación y agrégala a tu perfil para seguir recibiendo ofertas.',
    },
  },
  certificationRequested: {
    type: 'certification',
    targetType: 'profile',
    en: {
      title: 'Update your {{certificationCode}}',
      body: '{{companyName}} needs a current one on your profile.',
    },
    es: {
      title: 'Actualiza: {{certificationCode}}',
      body: '{{companyName}} necesita ver esta certificación vigente en tu perfil.',
    },
  },
  readinessRequested: {
    type: 'certification',
    targetType: 'profile',
    en: {
      title: '{{companyName}} needs a few updates',
      body: 'Start with your {{certificationCode}}, then check your other cards and your availability.',
    },
    es: {
      title: '{{companyName}} necesita que actualices tus datos',
      body: 'Empieza por: {{certificationCode}}. Luego revisa tus otras tarjetas y tu disponibilidad.',
    },
  },
  availabilityRequested: {
    type: 'certification',
    targetType: 'rosters',
    en: {
      title: 'Mark your availability',
      body: '{{companyName}} wants to know when you can go in the next two weeks.',
    },
    es: {
      title: 'Marca tu disponibilidad',
      body: '{{companyName}} quiere saber cuándo puedes salir en las próximas dos semanas.',
    },
  },
};
