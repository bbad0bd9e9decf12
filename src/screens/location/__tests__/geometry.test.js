import { calculateDistanceKm, calculateViewport } from '../geometry';

describe('calculateDistanceKm', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(calculateDistanceKm({ lat: 44, lng: -121 }, { lat: 45, lng: -121 })).toBeCloseTo(
      111.2,
      1,
    );
  });

  it('takes the short way across the antimeridian', () => {
    expect(calculateDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111.2,
      1,
    );
  });
});

describe('calculateViewport', () => {
  it('centers on the points with a margin', () => {
    const viewport = calculateViewport([
      { lat: 40, lng: -120 },
      { lat: 50, lng: -100 },
    ]);

    expect(viewport).toEqual({ lat: 45, lng: -110, latSpan: 14, lngSpan: 28 });
  });
});
