export const DEFAULT_RADIUS_KM = 250;
// Half of the Earth's circumference: no point is farther.
export const UNLIMITED_RADIUS_KM = 20_016;

/** Each list reads as round numbers in its unit, apart from the default. */
export const RADIUS_OPTIONS_KM = {
  mi: [40, 80, 161, DEFAULT_RADIUS_KM, 483, 966],
  km: [25, 50, 100, DEFAULT_RADIUS_KM, 500, 1000],
};

export const DEFAULT_FILTERS = {
  kind: undefined,
  region: undefined,
  radiusKm: DEFAULT_RADIUS_KM,
  sort: 'soonest',
};
