import { buildUser } from '../../../../test/support/records';

export function buildCandidate(displayName, qualifiedPositionCodes, overrides) {
  const userId = displayName.toLowerCase();
  return {
    userId,
    user: buildUser({ id: userId, displayName }),
    eligible: true,
    reasons: [],
    qualifiedPositionCodes,
    positionReasons: [],
    availability: 'available',
    positionsOfInterest: [],
    yearsExperience: 3,
    isResting: false,
    previousOfferStatus: null,
    ...overrides,
  };
}

export function buildCrew(overrides) {
  return {
    id: 'crew-1',
    companyId: 'company-1',
    name: 'Engine 61',
    memberIds: ['carla', 'eli'],
    positions: [
      { code: 'ENGB', count: 1, coveredCount: 1 },
      { code: 'FFT2', count: 1, coveredCount: 1 },
    ],
    canGo: true,
    members: [
      buildCandidate('Carla', ['ENGB'], { positionCode: 'ENGB' }),
      buildCandidate('Eli', ['FFT2'], { positionCode: 'FFT2' }),
    ],
    ...overrides,
  };
}
