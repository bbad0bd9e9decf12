import { buildCertification } from '../../../../test/support/profileRecords';
import { suggestExpiry, suggestLowerCodes } from '../certificationSuggestions';

describe('suggestExpiry', () => {
  it("adds the catalog's validity to the issue date", () => {
    expect(suggestExpiry({ name: 'RED-CARD', issuedOn: '2024-02-29' })).toBe('2025-02-28');
  });

  it('suggests none for a course', () => {
    expect(suggestExpiry({ name: 'S-130', issuedOn: '2024-02-29' })).toBeNull();
  });
});

describe('suggestLowerCodes', () => {
  const crewBoss = { name: 'CRWB', isTrainee: false, expiresOn: '2030-04-01' };

  it('omits a code that is held through the new expiry', () => {
    const held = buildCertification({ code: 'FFT2', expiresOn: '2030-04-01' });

    expect(suggestLowerCodes(crewBoss, [held])).toEqual(['FFT1']);
  });

  it('includes a held code that expires earlier', () => {
    const held = buildCertification({ code: 'FFT2', expiresOn: '2030-03-31' });

    expect(suggestLowerCodes(crewBoss, [held])).toEqual(['FFT1', 'FFT2']);
  });

  it('suggests none for a trainee', () => {
    expect(suggestLowerCodes({ ...crewBoss, isTrainee: true }, [])).toEqual([]);
  });
});
