import { describe, expect, it } from 'vitest';
import { findUnmetRequirements, resolveCertification } from '../src/modules/catalog/matching.js';

const createCertification = (name, expiresOn = null) => ({
  ...resolveCertification(name),
  expiresOn,
});

describe('resolveCertification', () => {
  it.each([
    ['s130', ['S-130']],
    ['FFT-2', ['FFT2']],
    ['Squad Boss', ['FFT1']],
    ['Firefighter Type 2 (FFT2)', ['FFT2']],
    ['S130/190', ['S-130', 'S-190']],
    ['S-130 / L-180', ['S-130', 'L-180']],
    ['Crew Boss course', ['S-230']],
    ['CRWB(T)', []],
    ['ENGB trainee', []],
  ])('resolves %s to %j', (name, expectedKeys) => {
    expect(resolveCertification(name).matchKeys).toEqual(expectedKeys);
  });
});

describe('findUnmetRequirements', () => {
  it('matches a name outside the catalog ignoring case, spaces and hyphens', () => {
    const certifications = [createCertification('swift-water RESCUE')];

    expect(findUnmetRequirements(certifications, ['Swiftwater rescue'], '2027-08-23')).toEqual([]);
  });

  it('accepts a certification that expires on the last date', () => {
    const certifications = [createCertification('IQC', '2027-08-23')];

    expect(findUnmetRequirements(certifications, ['Red card'], '2027-08-23')).toEqual([]);
  });

  it('reports the expiry date of a certification that expires earlier', () => {
    const certifications = [createCertification('IQC', '2027-08-22')];

    expect(findUnmetRequirements(certifications, ['Red card'], '2027-08-23')).toEqual([
      { name: 'RED-CARD', expiresOn: '2027-08-22' },
    ]);
  });

  it('ignores an expired copy beside a renewed one', () => {
    const certifications = ['2026-04-01', '2028-04-01'].map((date) =>
      createCertification('CPR', date),
    );

    expect(findUnmetRequirements(certifications, ['CPR'], '2027-08-23')).toEqual([]);
  });

  it('does not infer a lower position from a higher one', () => {
    expect(findUnmetRequirements([createCertification('CRWB')], ['FFT2'], '2027-08-23')).toEqual([
      { name: 'FFT2', expiresOn: null },
    ]);
  });
});
