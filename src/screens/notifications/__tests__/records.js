export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    userId: 'user-1',
    type: 'offer',
    event: 'offerSent',
    title: 'Offer: Cedar Butte Fire',
    body: 'Juniper Ridge Fire is calling you out. Answer now.',
    targetType: 'offer',
    targetId: 'offer-1',
    companyId: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
