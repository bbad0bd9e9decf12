export const calloutEvents = {
  positionCandidatesExhausted: {
    type: 'callout',
    targetType: 'urgentFill',
    en: {
      title: 'Nobody left to ask: {{positionCode}}',
      body: '{{title}} is still short, and no other member is eligible.',
    },
    es: {
      title: 'No queda a quién llamar: {{positionCode}}',
      body: 'Aún falta gente en {{title}} y ningún otro miembro cumple los requisitos.',
    },
  },
  candidatesExhausted: {
    type: 'callout',
    targetType: 'urgentFill',
    en: {
      title: 'Nobody left to ask',
      body: '{{title}} is still short, and no other member is eligible.',
    },
    es: {
      title: 'No queda a quién llamar',
      body: 'Aún falta gente en {{title}} y ningún otro miembro cumple los requisitos.',
    },
  },
};
