import { preventWrapping } from './text';

const KILOMETERS_PER_MILE = 1.609344;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

// Spanish in the United States and Mexico writes amounts as English does.
const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function createNumberFormatters(distanceUnit, t) {
  return {
    formatDistance: (distanceKm) => {
      const distance = distanceUnit === 'mi' ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
      return preventWrapping(`${distance < 1 ? '< 1' : Math.round(distance)} ${distanceUnit}`);
    },
    formatPay: ({ amount, unit }) => t(`pay.${unit}`, { amount: currencyFormat.format(amount) }),
    formatFileSize: (sizeBytes) =>
      preventWrapping(
        sizeBytes < BYTES_PER_MEGABYTE
          ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
          : `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`,
      ),
  };
}
