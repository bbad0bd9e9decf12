import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { proposeMembers } from '../../src/modules/callouts/proposeMembers.js';

function buildCandidate(userId, overrides) {
  return {
    userId,
    eligible: true,
    qualifiedPositionCodes: ['FFT2'],
    availability: 'unmarked',
    positionsOfInterest: [],
    lastAssignmentEndedAt: null,
    isResting: false,
    ...overrides,
  };
}

function proposeByCode(candidates, countByCode, crewMemberIds) {
  const positions = Object.entries(countByCode).map(([code, count]) => ({ code, count }));
  const proposal = proposeMembers(candidates, positions, crewMemberIds);
  return Object.fromEntries(proposal.map(({ code, proposedUserIds }) => [code, proposedUserIds]));
}

describe('proposeMembers coverage', () => {
  const crewBoss = buildCandidate('boss', {
    qualifiedPositionCodes: ['CRWB', 'FFT2'],
    availability: 'available',
    positionsOfInterest: ['FFT2'],
  });

  it('does not use the only crew boss as an FFT2', () => {
    const proposal = proposeByCode([crewBoss, buildCandidate('rookie')], { FFT2: 1, CRWB: 1 });

    expect(proposal).toEqual({ CRWB: ['boss'], FFT2: ['rookie'] });
  });

  it('leaves the junior position short when members run out', () => {
    expect(proposeByCode([crewBoss], { FFT2: 1, CRWB: 1 })).toEqual({ CRWB: ['boss'], FFT2: [] });
  });

  it('moves a preferred member to the position that nobody else holds', () => {
    const candidates = [
      buildCandidate('medic', { qualifiedPositionCodes: ['CRWB', 'EMTF'] }),
      buildCandidate('boss', { qualifiedPositionCodes: ['CRWB'], isResting: true }),
    ];

    expect(proposeByCode(candidates, { CRWB: 1, EMTF: 1 })).toEqual({
      CRWB: ['boss'],
      EMTF: ['medic'],
    });
  });

  it('skips a member who is not eligible', () => {
    expect(proposeByCode([buildCandidate('a', { eligible: false })], { FFT2: 1 })).toEqual({
      FFT2: [],
    });
  });
});

describe('proposeMembers preference', () => {
  const recentDate = new Date('2030-06-20');
  const interested = { positionsOfInterest: ['FFT2'] };

  // In each case the other member is better by the criteria that rank lower.
  it.each([
    ['a rested member to a resting crew member', {}, { isResting: true }, ['other']],
    ['the named crew', { availability: 'tentative' }, { availability: 'available' }, ['preferred']],
    ['available to unmarked', { availability: 'available' }, interested, []],
    ['unmarked to tentative', {}, { availability: 'tentative', ...interested }, []],
    ['interest in the position', { ...interested, lastAssignmentEndedAt: recentDate }, {}, []],
    [
      'the longest time since an assignment',
      { lastAssignmentEndedAt: new Date('2030-05-01') },
      { lastAssignmentEndedAt: recentDate },
      [],
    ],
    ['no assignment yet', {}, { lastAssignmentEndedAt: recentDate }, []],
    ['to keep a crew boss in reserve', {}, { qualifiedPositionCodes: ['CRWB', 'FFT2'] }, []],
  ])('prefers %s', (_, preferredOverrides, otherOverrides, crewMemberIds) => {
    const candidates = [
      buildCandidate('other', otherOverrides),
      buildCandidate('preferred', preferredOverrides),
    ];

    expect(proposeByCode(candidates, { FFT2: 1 }, crewMemberIds)).toEqual({ FFT2: ['preferred'] });
  });
});

describe('proposeMembers against brute force', () => {
  const POSITION_CODES = ['CRWB', 'FFT1', 'FFT2', 'EMTF'];
  const RUN_OPTIONS = { seed: 20300701, numRuns: 1000 };

  const candidatesArbitrary = fc
    .array(
      fc.record({
        qualifiedPositionCodes: fc.subarray(POSITION_CODES),
        positionsOfInterest: fc.subarray(POSITION_CODES),
        availability: fc.constantFrom('available', 'unmarked', 'tentative'),
        isResting: fc.boolean(),
        isInCrew: fc.boolean(),
      }),
      { maxLength: 7 },
    )
    .map((rows) => rows.map((row, index) => buildCandidate(`user-${index}`, row)));
  const positionsArbitrary = fc.uniqueArray(
    fc.record({ code: fc.constantFrom(...POSITION_CODES), count: fc.integer({ min: 1, max: 3 }) }),
    { selector: ({ code }) => code, minLength: 1 },
  );

  /** Yields every valid list of `{ candidate, code }` pairs. */
  function* enumerateMatchings([candidate, ...otherCandidates], positions) {
    if (!candidate) {
      yield [];
      return;
    }
    for (const matching of enumerateMatchings(otherCandidates, positions)) {
      yield matching;
      for (const { code, count } of positions) {
        const hasOpening = countPairs(matching, code) < count;
        if (hasOpening && candidate.qualifiedPositionCodes.includes(code)) {
          yield [...matching, { candidate, code }];
        }
      }
    }
  }

  function countPairs(matching, positionCode) {
    return matching.filter(({ code }) => code === positionCode).length;
  }

  /** One decimal digit per criterion, most important first. Lower is better. */
  function calculatePenalty(matching) {
    const pairPenalties = matching.map(
      ({ candidate, code }) =>
        (candidate.isResting ? 10_000 : 0) +
        (candidate.isInCrew ? 0 : 1_000) +
        { available: 0, unmarked: 10, tentative: 20 }[candidate.availability] +
        (candidate.positionsOfInterest.includes(code) ? 0 : 1),
    );
    return pairPenalties.reduce((total, penalty) => total + penalty, 0);
  }

  function assertForAllRosters(assertion) {
    const property = fc.property(
      candidatesArbitrary,
      positionsArbitrary,
      (candidates, positions) => {
        const crewMemberIds = candidates.filter((row) => row.isInCrew).map((row) => row.userId);
        const proposal = proposeMembers(candidates, positions, crewMemberIds);
        const matching = candidates
          .toReversed()
          .flatMap((candidate) =>
            proposal
              .filter(({ proposedUserIds }) => proposedUserIds.includes(candidate.userId))
              .map(({ code }) => ({ candidate, code })),
          );
        assertion(matching, [...enumerateMatchings(candidates, positions)]);
      },
    );
    fc.assert(property, RUN_OPTIONS);
  }

  it('returns a valid matching', () => {
    const formatMatching = (pairs) => pairs.map((pair) => pair.candidate.userId + pair.code).join();

    assertForAllRosters((matching, allMatchings) => {
      expect(allMatchings.map(formatMatching)).toContain(formatMatching(matching));
    });
  });

  it('covers as many openings as any matching', () => {
    assertForAllRosters((matching, allMatchings) => {
      expect(matching).toHaveLength(Math.max(...allMatchings.map(({ length }) => length)));
    });
  });

  it('covers as many crew boss openings as any matching', () => {
    assertForAllRosters((matching, allMatchings) => {
      const counts = allMatchings.map((other) => countPairs(other, 'CRWB'));
      expect(countPairs(matching, 'CRWB')).toBe(Math.max(...counts));
    });
  });

  it('is the most preferred matching of the same openings', () => {
    assertForAllRosters((matching, allMatchings) => {
      const alternatives = allMatchings.filter((other) =>
        POSITION_CODES.every((code) => countPairs(other, code) === countPairs(matching, code)),
      );
      expect(calculatePenalty(matching)).toBe(Math.min(...alternatives.map(calculatePenalty)));
    });
  });
});
