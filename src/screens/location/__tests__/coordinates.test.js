import { formatCoordinates, parseCoordinates } from '../coordinates';

describe('parseCoordinates', () => {
  it.each([
    '64.84052, -147.60437',
    '64.84052 −147.60437',
    "N 64° 50.431' W 147° 36.262'",
    '64 50.431N 147 36.262W',
    '64°50\'25.9"N 147°36\'15.7"W',
    '64°50’25.9”N, 147°36’15.7”W',
    '64 50.431, -147 36.262',
    '(64.84052,-147.60437)\n',
    '64.84052, 147.60437 w',
    '64,84052; -147,60437',
    '147.60437 O 64.84052 N',
    'Lat: 64.84052 Long: -147.60437',
    'N 64.84052 W 147 36 15.7',
  ])('reads %j as the same point', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(64.84052, 4),
      lng: expect.closeTo(-147.60437, 4),
      isHemisphereUnclear: false,
    });
  });

  it('marks a positive longitude without a letter as unclear', () => {
    expect(parseCoordinates('64.84052, 147.60437').isHemisphereUnclear).toBe(true);
  });

  it('accepts a positive longitude with an E', () => {
    expect(parseCoordinates('35.3 S 149.1 E')).toEqual({
      lat: -35.3,
      lng: 149.1,
      isHemisphereUnclear: false,
    });
  });

  it('keeps the sign of an angle below one degree', () => {
    expect(parseCoordinates('-0 30, -0 15')).toMatchObject({ lat: -0.5, lng: -0.25 });
  });

  it.each([
    ['empty', '  '],
    ['format', 'Bend, OR'],
    ['format', '64.84052'],
    ['format', '64 50 147'],
    ['format', '64 61.0N 147 36.262W'],
    ['format', '64.5 30N 147 36W'],
    ['format', '64.8 N 147.6 N'],
    ['format', '64.8, -147.6 E'],
    ['range', '-147.60437, 64.84052'],
    ['range', '64.8, -181'],
  ])('reports the problem %s for %j', (problem, text) => {
    expect(parseCoordinates(text)).toEqual({ problem });
  });
});

describe('formatCoordinates', () => {
  it.each([
    { lat: 44.0582, lng: -121.3153 },
    { lat: -35.3, lng: 149.1 },
  ])('writes %j so that it parses back without a question', (point) => {
    expect(parseCoordinates(formatCoordinates(point))).toEqual({
      ...point,
      isHemisphereUnclear: false,
    });
  });
});
