import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['AvailabilityCalendar']} Calendar */

/** @returns {Promise<Calendar>} */
export function getAvailability() {
  return apiClient.get('/me/availability');
}

/** @returns {Promise<Calendar>} */
export function setAvailability(days) {
  return apiClient.put('/me/availability', { days });
}
