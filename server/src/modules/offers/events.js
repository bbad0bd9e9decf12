export const offerEvents = {
  offerSent: {
    type: 'offer',
    targetType: 'offer',
    en: { title: 'Offer: {{title}}', body: '{{companyName}} is calling you out. Answer now.' },
    es: { title: 'Oferta: {{title}}', body: '{{companyName}} te está llamando. Responde ahora.' },
  },
  offerChanged: {
    type: 'offer',
    targetType: 'offer',
    en: { title: 'Offer changed: {{title}}', body: '{{companyName}} changed the time or place.' },
    es: {
      title: 'Cambió la oferta: {{title}}',
      body: '{{companyName}} cambió la hora o el lugar.',
    },
  },
  offerPositionFilled: {
    type: 'offer',
    targetType: 'offer',
    en: { title: 'Position filled: {{title}}', body: 'You no longer need to answer this offer.' },
    es: { title: 'Puesto cubierto: {{title}}', body: 'Ya no necesitas responder a esta oferta.' },
  },
  offerCancelled: {
    type: 'offer',
    targetType: 'offer',
    en: { title: 'Offer cancelled: {{title}}', body: '{{companyName}} cancelled this offer.' },
    es: { title: 'Oferta cancelada: {{title}}', body: '{{companyName}} canceló esta oferta.' },
  },
  offerAcceptanceRecorded: {
    type: 'assignment',
    targetType: 'assignment',
    en: {
      title: 'You’re confirmed: {{title}}',
      body: '{{companyName}} recorded that you accepted by phone.',
    },
    es: {
      title: 'Puesto confirmado: {{title}}',
      body: '{{companyName}} anotó que aceptaste por teléfono.',
    },
  },
  offerDeclineRecorded: {
    type: 'offer',
    targetType: 'offer',
    en: {
      title: 'Offer declined: {{title}}',
      body: '{{companyName}} recorded that you declined by phone.',
    },
    es: {
      title: 'Oferta rechazada: {{title}}',
      body: '{{companyName}} anotó que la rechazaste por teléfono.',
    },
  },
  acceptedOfferChanged: {
    type: 'assignment',
    targetType: 'assignment',
    en: {
      title: 'Assignment changed: {{title}}',
      body: '{{companyName}} changed the time or place. Check it before you leave.',
    },
    es: {
      title: 'Cambió la asignación: {{title}}',
      body: '{{companyName}} cambió la hora o el lugar. Revísala antes de salir.',
    },
  },
  acceptedOfferCancelled: {
    type: 'assignment',
    targetType: 'offer',
    en: {
      title: 'Assignment cancelled: {{title}}',
      body: '{{companyName}} cancelled your assignment. Do not report.',
    },
    es: {
      title: 'Asignación cancelada: {{title}}',
      body: '{{companyName}} canceló tu asignación. No te presentes.',
    },
  },
  acceptedOfferEnded: {
    type: 'assignment',
    targetType: 'assignment',
    en: {
      title: 'Assignment ended: {{title}}',
      body: '{{companyName}} ended your assignment. Your remaining dates are free.',
    },
    es: {
      title: 'Terminó la asignación: {{title}}',
      body: '{{companyName}} terminó tu asignación. Tus fechas restantes quedan libres.',
    },
  },
  offerWithdrawn: {
    type: 'callout',
    targetType: 'urgentFill',
    en: { title: '{{workerName}} withdrew', body: '{{title}} is one person short.' },
    es: { title: '{{workerName}} se retiró', body: 'Falta una persona en {{title}}.' },
  },
  offerHolderLeft: {
    type: 'callout',
    targetType: 'urgentFill',
    en: {
      title: '{{title}} is one person short',
      body: 'A confirmed member is no longer on your roster.',
    },
    es: {
      title: 'Falta una persona en {{title}}',
      body: 'Un miembro confirmado ya no está en tu plantilla.',
    },
  },
  crewFilled: {
    type: 'callout',
    targetType: 'urgentFill',
    en: {
      title: 'The crew is full',
      body: '{{title}}: {{positionsNeeded}} of {{positionsNeeded}} confirmed.',
    },
    es: {
      title: 'La cuadrilla está completa',
      body: '{{title}}: {{positionsNeeded}} de {{positionsNeeded}} confirmados.',
    },
  },
};
