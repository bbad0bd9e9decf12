const EARTH_RADIUS_KM = 6371.0088;
const MIN_SPAN_DEGREES = 0.08;
const MARGIN_FACTOR = 1.4;
const WESTERN_STATES_VIEWPORT = { lat: 42, lng: -114, latSpan: 20, lngSpan: 24 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance by the haversine formula. */
export function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function measureAxis(values, maxSpan) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return [(min + max) / 2, Math.min(span, maxSpan)];
}

/** Returns the map viewport, a center and its spans in degrees, that shows all `points`. */
export function calculateViewport(points) {
  if (points.length === 0) return WESTERN_STATES_VIEWPORT;

  const [lat, latSpan] = measureAxis(
    points.map((point) => point.lat),
    160,
  );
  const [lng, lngSpan] = measureAxis(
    points.map((point) => point.lng),
    340,
  );
  return { lat, lng, latSpan, lngSpan };
}
