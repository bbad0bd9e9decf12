import createReleaseConfig from '../app.config';

afterEach(() => {
  delete process.env.API_URL;
});

it('refuses a release build without API_URL', () => {
  expect(createReleaseConfig).toThrow('API_URL must be an https URL');
});

it('refuses a release build with an http API_URL', () => {
  process.env.API_URL = 'http://api.example.com';

  expect(createReleaseConfig).toThrow('API_URL must be an https URL');
});

it('passes an https API_URL to the app', () => {
  process.env.API_URL = 'https://api.example.com';

  expect(createReleaseConfig().extra.apiUrl).toBe('https://api.example.com');
});
