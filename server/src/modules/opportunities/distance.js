const EARTH_RADIUS_KM = 6371.0088;
export const MAX_DISTANCE_KM = Math.ceil(Math.PI * EARTH_RADIUS_KM);

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The haversine distance from the :lat and :lng bindings to an `opportunities` row. */
export const DISTANCE_KM_SQL = `${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
  sin(radians(lat - :lat) / 2) ^ 2
  + cos(radians(:lat)) * cos(radians(lat)) * sin(radians(lng - :lng) / 2) ^ 2)))`;

/**
 * Returns the smallest box that holds every point within `radiusKm`. `minLng` is greater than
 * `maxLng` when the box crosses the antimeridian.
 */
export function calculateBoundingBox({ lat, lng, radiusKm }) {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const minLat = lat - toDegrees(angularRadius);
  const maxLat = lat + toDegrees(angularRadius);

  const containsPole = minLat <= -90 || maxLat >= 90;
  if (containsPole) return { minLat, maxLat, minLng: -180, maxLng: 180 };

  const lngOffset = toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(lat))));
  return {
    minLat,
    maxLat,
    minLng: wrapLongitude(lng - lngOffset),
    maxLng: wrapLongitude(lng + lngOffset),
  };
}

function wrapLongitude(lng) {
  return ((lng + 540) % 360) - 180;
}
