import { searchCatalog } from '../searchCatalog';

it.each([
  ['s130', 'S-130'],
  ['FFT-2', 'FFT2'],
  ['Squad Boss', 'FFT1'],
  ['motosierrista basico', 'FAL3'],
])('matches %s to %s', (text, expectedCode) => {
  expect(searchCatalog(text).map(({ code }) => code)).toEqual([expectedCode]);
});
