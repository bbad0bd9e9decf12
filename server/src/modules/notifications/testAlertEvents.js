export const testAlertEvents = {
  // Its type is 'offer', so that it sounds, and is muted, exactly as a real offer is.
  testAlert: {
    type: 'offer',
    targetType: 'notificationSettings',
    en: { title: 'Test alert', body: 'This is how an offer looks and sounds on this phone.' },
    es: { title: 'Alerta de prueba', body: 'Así se ve y suena una oferta en este teléfono.' },
  },
};
