export function buildCompany(overrides) {
  return {
    id: 'company-1',
    name: 'Juniper Ridge Fire',
    type: 'company',
    region: 'NWCC',
    logoKey: null,
    ...overrides,
  };
}

export function buildUser(overrides) {
  return { id: 'user-1', displayName: 'Marisol Reyes', photoKey: null, ...overrides };
}

export function buildAccount(overrides) {
  return {
    ...buildUser(),
    email: 'marisol@example.com',
    homeBase: null,
    phone: null,
    phoneVisible: false,
    bio: '',
    yearsExperience: 5,
    languages: [],
    language: 'en',
    isWorker: true,
    emergencyContact: null,
    mutedNotificationTypes: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    companies: [],
    ...overrides,
  };
}

export function buildAdminAccount(overrides) {
  return buildAccount({
    id: 'admin-1',
    displayName: 'Dale Whitaker',
    isWorker: false,
    companies: [{ ...buildCompany(), role: 'owner' }],
    ...overrides,
  });
}
