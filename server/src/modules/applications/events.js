export const applicationEvents = {
  applicationSubmitted: {
    type: 'application',
    targetType: 'applicants',
    en: { title: 'New applicant', body: '{{workerName}} applied for {{title}}.' },
    es: { title: 'Nueva solicitud', body: '{{workerName}} se postuló a {{title}}.' },
  },
  interestMarked: {
    type: 'application',
    targetType: 'applicants',
    en: { title: 'Someone is interested', body: '{{workerName}} is interested in {{title}}.' },
    es: { title: 'Hay alguien interesado', body: 'A {{workerName}} le interesa {{title}}.' },
  },
  applicationWithdrawn: {
    type: 'application',
    targetType: 'applicants',
    en: { title: 'Application withdrawn', body: '{{workerName}} withdrew from {{title}}.' },
    es: { title: 'Solicitud retirada', body: '{{workerName}} se retiró de {{title}}.' },
  },
  applicantAccountDeleted: {
    type: 'application',
    targetType: 'applicants',
    en: {
      title: 'Application withdrawn',
      body: 'An applicant for {{title}} deleted their account.',
    },
    es: {
      title: 'Solicitud retirada',
      body: 'Una persona que se postuló a {{title}} eliminó su cuenta.',
    },
  },
  applicationAccepted: {
    type: 'application',
    targetType: 'opportunity',
    en: { title: "You're in", body: '{{companyName}} accepted you for {{title}}.' },
    es: { title: 'Te aceptaron', body: '{{companyName}} te aceptó para {{title}}.' },
  },
  applicationDeclined: {
    type: 'application',
    targetType: 'opportunity',
    en: { title: 'Application update', body: '{{companyName}} did not select you for {{title}}.' },
    es: {
      title: 'Novedad de tu solicitud',
      body: '{{companyName}} no te seleccionó para {{title}}.',
    },
  },
  appliedOpportunityChanged: {
    type: 'application',
    targetType: 'opportunity',
    en: { title: 'Details changed', body: 'The dates or location of {{title}} changed.' },
    es: { title: 'Cambiaron los detalles', body: 'Cambiaron las fechas o el lugar de {{title}}.' },
  },
  appliedOpportunityClosed: {
    type: 'application',
    targetType: 'opportunity',
    en: { title: 'Posting closed', body: '{{companyName}} closed {{title}}.' },
    es: { title: 'Publicación cerrada', body: '{{companyName}} cerró {{title}}.' },
  },
};
