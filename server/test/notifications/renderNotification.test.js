import { describe, expect, it } from 'vitest';
import { notificationEvents } from '../../src/modules/notifications/events.js';
import { renderEvent } from '../../src/modules/notifications/renderNotification.js';
import { NOTIFICATION_TYPES, TARGET_TYPES } from '../../src/modules/notifications/types.js';

function listPlaceholders(templates) {
  const placeholders = Object.values(templates)
    .join(' ')
    .match(/\{\{\w+/g);
  return new Set(placeholders);
}

describe('renderEvent', () => {
  it.each([
    ['en', 'Crew Boss expires Aug 1'],
    ['es', 'Jefe de cuadrilla vence el 1 ago'],
  ])('localizes catalog codes and dates in %s', (language, expectedTitle) => {
    const params = { certificationCode: 'CRWB', expiryDate: '2027-08-01' };

    const { title } = renderEvent({ event: 'certificationExpiring', params }, language);

    expect(title).toBe(expectedTitle);
  });

  it.each(['Smith & Sons <Fire>', '$t(testAlert.title)', '{{itemNames}}', "$& $1 $'"])(
    'keeps the name %s as text',
    (companyName) => {
      const params = { companyName, itemNames: 'Radio' };

      const { title } = renderEvent({ event: 'gearIssued', params }, 'en');

      expect(title).toBe(`${companyName} issued you gear`);
    },
  );
});

describe.each(Object.entries(notificationEvents))('event %s', (name, event) => {
  it('has a known type and target type', () => {
    expect(NOTIFICATION_TYPES).toContain(event.type);
    expect(TARGET_TYPES).toContain(event.targetType);
  });

  it('has the same placeholders in English and Spanish', () => {
    expect(listPlaceholders(event.es)).toEqual(listPlaceholders(event.en));
  });
});
