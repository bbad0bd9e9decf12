export const assignmentEvents = {
  crewMessage: {
    type: 'assignment',
    targetType: 'assignment',
    en: { title: 'Crew message: {{title}}', body: '{{text}}' },
    es: { title: 'Mensaje a la cuadrilla: {{title}}', body: '{{text}}' },
  },
  assignmentExtended: {
    type: 'assignment',
    targetType: 'assignment',
    en: { title: 'Extended: {{title}}', body: 'Your assignment now ends on {{endDate}}.' },
    es: { title: 'Se extendió: {{title}}', body: 'Tu asignación ahora termina el {{endDate}}.' },
  },
  assignmentNotExtended: {
    type: 'assignment',
    targetType: 'assignment',
    en: {
      title: 'The crew stays longer on {{title}}',
      body: 'You still leave on {{endDate}}, because of another assignment or a certification.',
    },
    es: {
      title: 'La cuadrilla se queda más tiempo en {{title}}',
      body: 'Tú sigues saliendo el {{endDate}}, por otra asignación o por una certificación.',
    },
  },
  membersDeparted: {
    type: 'callout',
    targetType: 'urgentFill',
    en: {
      title: '{{title}} needs a replacement',
      body: 'Not everyone could stay. Send offers to fill the crew again.',
    },
    es: {
      title: '{{title}} necesita un relevo',
      body: 'No todos pudieron quedarse. Envía ofertas para completar la cuadrilla.',
    },
  },
};
