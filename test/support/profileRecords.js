import { buildUser } from './records';

export function buildCertification(overrides) {
  return {
    id: 'certification-1',
    userId: 'user-1',
    name: 'FFT1',
    code: 'FFT1',
    isTrainee: false,
    issuer: '',
    issuedOn: '2025-04-01',
    expiresOn: null,
    fileKey: null,
    mimeType: null,
    verifications: [],
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    ...buildUser(),
    bio: '',
    yearsExperience: 5,
    languages: [],
    isWorker: true,
    homeBase: null,
    email: null,
    phone: null,
    phoneVisible: false,
    emergencyContact: null,
    certifications: [],
    evaluations: [],
    ...overrides,
  };
}
