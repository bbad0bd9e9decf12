export const membershipEvents = {
  rosterInvited: {
    type: 'invite',
    targetType: 'rosters',
    en: { title: '{{companyName}} invited you', body: 'Join their roster to get their offers.' },
    es: {
      title: '{{companyName}} te invitó',
      body: 'Únete a su plantilla para recibir sus ofertas.',
    },
  },
  rosterInviteAccepted: {
    type: 'invite',
    targetType: 'member',
    en: { title: '{{workerName}} joined your roster', body: '{{email}} accepted your invite.' },
    es: { title: '{{workerName}} se unió a tu plantilla', body: '{{email}} aceptó tu invitación.' },
  },
  rosterInviteDeclined: {
    type: 'invite',
    targetType: 'member',
    en: { title: 'Invite declined', body: '{{workerName}} declined to join your roster.' },
    es: { title: 'Invitación rechazada', body: '{{workerName}} no quiso unirse a tu plantilla.' },
  },
  rosterMemberLeft: {
    type: 'invite',
    targetType: 'member',
    en: { title: '{{workerName}} left your roster', body: 'They no longer get your offers.' },
    es: { title: '{{workerName}} dejó tu plantilla', body: 'Ya no recibirá tus ofertas.' },
  },
  rosterMemberRemoved: {
    type: 'invite',
    targetType: 'rosters',
    en: { title: 'Roster update', body: '{{companyName}} removed you from their roster.' },
    es: { title: 'Cambio en una plantilla', body: '{{companyName}} te quitó de su plantilla.' },
  },
  joinRequested: {
    type: 'invite',
    targetType: 'member',
    en: { title: '{{workerName}} asked to join', body: 'Approve them to add them to your roster.' },
    es: {
      title: '{{workerName}} pidió unirse',
      body: 'Aprueba su solicitud para que entre a tu plantilla.',
    },
  },
  joinRequestApproved: {
    type: 'invite',
    targetType: 'rosters',
    en: {
      title: "You're on the roster",
      body: '{{companyName}} approved your request. Mark the dates you can work.',
    },
    es: {
      title: 'Ya estás en la plantilla',
      body: '{{companyName}} aprobó tu solicitud. Marca los días que puedes trabajar.',
    },
  },
  joinRequestDeclined: {
    type: 'invite',
    targetType: 'rosters',
    en: { title: 'Request declined', body: "{{companyName}} didn't add you to their roster." },
    es: { title: 'Solicitud rechazada', body: '{{companyName}} no te agregó a su plantilla.' },
  },
};
