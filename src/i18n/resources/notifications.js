export const notifications = {
  en: {
    markAllRead: 'Mark all as read',
    markedAllRead: 'All marked as read',
    unread: 'Unread',
    today: 'Today',
    earlier: 'Earlier',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Offers, invites and updates from your companies show up here.',
    channels: { urgent: 'Offers and assignments', default: 'Other updates' },
    permission: {
      title: 'Alerts are off',
      message: 'Offers fill in minutes. Turn alerts on so that this phone tells you about them.',
      blockedMessage:
        "Offers fill in minutes. Allow notifications for Handline in your phone's settings.",
      enable: 'Enable alerts',
      enabledTitle: 'Alerts are on',
      enabledMessage: 'This phone can show Handline alerts.',
    },
    settings: {
      title: 'Notification settings',
      sendTest: 'Send a test alert',
      testSent: 'Test alert sent',
      testMuted: 'Turn on Offers to send a test.',
      typesTitle: 'Alert me about',
      typesNote: 'What you switch off still appears in Notifications.',
      limitTitle: 'When Handline is closed',
      limitMessage:
        'Alerts arrive right away only while the app is open. When it is closed, your phone checks from time to time, so open Handline often when you expect a callout.',
      muteOffersTitle: 'Turn off offer alerts?',
      muteOffersMessage: "You won't get an alert or an email when a company offers you work.",
      muteOffers: 'Turn off',
    },
    types: {
      offer: { title: 'Offers', description: 'New, changed or cancelled' },
      assignment: { title: 'Assignments', description: 'Messages and new dates' },
      callout: { title: 'Callouts', description: 'Full crews and withdrawals' },
      invite: { title: 'Rosters', description: 'Invites and join requests' },
      application: { title: 'Applications', description: 'Applicants and decisions' },
      opportunity: {
        title: 'Opportunities',
        description: 'From your companies',
      },
      certification: {
        title: 'Reminders',
        description: 'Certifications, availability',
      },
      gear: { title: 'Gear', description: 'Issued and overdue items' },
      account: { title: 'Account', description: 'Your role in a company' },
    },
  },
  es: {
    markAllRead: 'Marcar todo como leído',
    markedAllRead: 'Todo marcado como leído',
    unread: 'Sin leer',
    today: 'Hoy',
    earlier: 'Anteriores',
    emptyTitle: 'Aún no tienes avisos',
    emptyMessage: 'Aquí verás ofertas, invitaciones y novedades de tus empresas.',
    channels: { urgent: 'Ofertas y asignaciones', default: 'Otras novedades' },
    permission: {
      title: 'Las alertas están desactivadas',
      message:
        'Las ofertas se cubren en minutos. Activa las alertas para que este teléfono te avise.',
      blockedMessage:
        'Las ofertas se cubren en minutos. Permite las notificaciones de Handline en los ajustes de tu teléfono.',
      enable: 'Activar alertas',
      enabledTitle: 'Alertas activadas',
      enabledMessage: 'Este teléfono puede mostrar alertas de Handline.',
    },
    settings: {
      title: 'Ajustes de alertas',
      sendTest: 'Enviar alerta de prueba',
      testSent: 'Alerta de prueba enviada',
      testMuted: 'Activa Ofertas para enviar una prueba.',
      typesTitle: 'Avísame sobre',
      typesNote: 'Lo que desactives seguirá apareciendo en Avisos.',
      limitTitle: 'Cuando Handline está cerrada',
      limitMessage:
        'Las alertas llegan al instante solo con la aplicación abierta. Si está cerrada, tu teléfono revisa de vez en cuando; abre Handline seguido si esperas una convocatoria.',
      muteOffersTitle: '¿Desactivar las alertas de ofertas?',
      muteOffersMessage: 'No recibirás alerta ni correo cuando una empresa te ofrezca trabajo.',
      muteOffers: 'Desactivar',
    },
    types: {
      offer: { title: 'Ofertas', description: 'Nuevas, cambiadas o canceladas' },
      assignment: {
        title: 'Asignaciones',
        description: 'Mensajes y cambios de fecha',
      },
      callout: {
        title: 'Convocatorias',
        description: 'Cuadrillas completas y retiros',
      },
      invite: { title: 'Plantillas', description: 'Invitaciones y pedidos de ingreso' },
      application: { title: 'Solicitudes', description: 'Solicitantes y decisiones' },
      opportunity: {
        title: 'Oportunidades',
        description: 'De tus empresas',
      },
      certification: {
        title: 'Recordatorios',
        description: 'Certificaciones y disponibilidad',
      },
      gear: { title: 'Equipo', description: 'Artículos entregados y atrasados' },
      account: { title: 'Cuenta', description: 'Tu rol en una empresa' },
    },
  },
};
