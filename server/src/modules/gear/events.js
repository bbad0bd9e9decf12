export const gearEvents = {
  gearIssued: {
    type: 'gear',
    targetType: 'myGear',
    en: { title: '{{companyName}} issued you gear', body: '{{itemNames}}' },
    es: { title: '{{companyName}} te entregó equipo', body: '{{itemNames}}' },
  },
  gearOverdue: {
    type: 'gear',
    targetType: 'myGear',
    en: {
      title: 'Return your gear to {{companyName}}',
      body: 'Due back {{dueDate}}: {{itemNames}}',
    },
    es: {
      title: 'Devuelve tu equipo a {{companyName}}',
      body: 'La fecha de devolución era el {{dueDate}}: {{itemNames}}',
    },
  },
  memberGearOverdue: {
    type: 'gear',
    targetType: 'gearItem',
    en: { title: '{{holderName}} has overdue gear', body: 'Due back {{dueDate}}: {{itemNames}}' },
    es: {
      title: '{{holderName}} tiene equipo atrasado',
      body: 'La fecha de devolución era el {{dueDate}}: {{itemNames}}',
    },
  },
};
