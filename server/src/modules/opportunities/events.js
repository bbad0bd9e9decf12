export const opportunityEvents = {
  opportunityPublished: {
    type: 'opportunity',
    targetType: 'opportunity',
    en: { title: 'New from {{companyName}}', body: '{{title}}, starting {{startDate}}.' },
    es: { title: 'Novedad de {{companyName}}', body: '{{title}}, a partir del {{startDate}}.' },
  },
};
