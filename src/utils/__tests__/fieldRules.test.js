import { getFieldRules, parseNumber } from '../fieldRules';

it.each([
  ['31.50', 31.5],
  ['31,50', 31.5],
  ['$1,250.00', 1250],
  ['1e3', NaN],
])('parses %s as %d', (text, expectedNumber) => {
  expect(parseNumber(text)).toBe(expectedNumber);
});

it("applies the server's maximum length", () => {
  expect(getFieldRules('updateAccount', 'displayName').validate('x'.repeat(81))).toBe(
    'Use 80 characters or fewer.',
  );
});

it('refuses a fraction in an integer field', () => {
  expect(getFieldRules('updateAccount', 'yearsExperience').validate('2.5')).toBe(
    'Enter a whole number from 0 to 70.',
  );
});

it('accepts an empty optional field', () => {
  expect(getFieldRules('updateAccount', 'phone', { isRequired: false }).validate(' ')).toBe(true);
});
