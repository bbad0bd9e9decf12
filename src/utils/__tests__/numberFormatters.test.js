import { i18n } from '../../i18n';
import { createNumberFormatters } from '../numberFormatters';

it.each([
  [100, 'mi', '62\u00A0mi'],
  [100, 'km', '100\u00A0km'],
  [1, 'mi', '<\u00A01\u00A0mi'],
])('formats %i km in %s on one line', (distanceKm, distanceUnit, expectedText) => {
  const { formatDistance } = createNumberFormatters(distanceUnit, i18n.t);

  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it.each([
  [1500, '2\u00A0KB'],
  [2_621_440, '2.5\u00A0MB'],
])('formats %i bytes on one line', (sizeBytes, expectedText) => {
  const { formatFileSize } = createNumberFormatters('mi', i18n.t);

  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
