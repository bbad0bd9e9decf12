import { startAlertPolling } from '../src/services/alertPolling';

function buildOfferAlert(offer, overrides) {
  return {
    id: offer.id,
    userId: offer.userId,
    type: 'offer',
    event: 'offerSent',
    title: `Offer: ${offer.opportunity.title}`,
    body: offer.company.name,
    targetType: 'offer',
    targetId: offer.id,
    companyId: null,
    read: false,
    createdAt: offer.sentAt,
    offer,
    ...overrides,
  };
}

/**
 * A PushGateway that relays the server's long poll and emits scripted offers. It displays nothing:
 * `receivedAlerts` stands in for the system's list of alerts, and `openAlert` for a tap on one.
 */
export function createFakePushGateway() {
  const receivedAlerts = [];
  let messageHandler = null;
  let openHandler = null;
  let launchAlert = null;

  function emitAlert(alert) {
    receivedAlerts.push(alert);
    messageHandler?.(alert);
    return alert;
  }

  return {
    register: async (userId) => `fake.${userId}`,

    onMessage(handler) {
      messageHandler = handler;
      const stopPolling = startAlertPolling((alerts) => alerts.forEach(emitAlert));
      return () => {
        messageHandler = null;
        stopPolling();
      };
    },

    onOpen(handler) {
      openHandler = handler;
      if (launchAlert) handler(launchAlert);
      launchAlert = null;
      return () => {
        openHandler = null;
      };
    },

    receivedAlerts,

    /** Emits and returns the alert for an Offer record. */
    emitOffer: (offer, overrides) => emitAlert(buildOfferAlert(offer, overrides)),

    /** Taps `alert`. Before the app has subscribed, this is the tap that launches it. */
    openAlert(alert = receivedAlerts.at(-1)) {
      if (openHandler) openHandler(alert);
      else launchAlert = alert;
    },
  };
}
