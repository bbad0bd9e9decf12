import { applicationEvents } from '../applications/events.js';
import { assignmentEvents } from '../assignments/events.js';
import { calloutEvents } from '../callouts/events.js';
import { companyEvents } from '../companies/events.js';
import { gearEvents } from '../gear/events.js';
import { membershipEvents } from '../memberships/events.js';
import { offerEvents } from '../offers/events.js';
import { opportunityEvents } from '../opportunities/events.js';
import { readinessEvents } from '../readiness/events.js';
import { testAlertEvents } from './testAlertEvents.js';

/**
 * @typedef {object} NotificationEvent
 * @property {string} type The category that a user can mute; see types.js.
 * @property {string} targetType What `targetId` identifies; see types.js.
 * @property {{ title: string, body: string }} en i18next templates, filled from `params`.
 * @property {{ title: string, body: string }} es
 */

/** @type {Record<string, NotificationEvent>} */
export const notificationEvents = {
  ...companyEvents,
  ...membershipEvents,
  ...readinessEvents,
  ...opportunityEvents,
  ...applicationEvents,
  ...offerEvents,
  ...calloutEvents,
  ...assignmentEvents,
  ...gearEvents,
  ...testAlertEvents,
};
