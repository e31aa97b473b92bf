import { getCompanyTextError, refPrefixSchema } from '@/domain/companyForms';

test.each([
  [' acme ', 'ACME'],
  ['ab-uk2', 'AB-UK2'],
  ['Łódź', 'ŁÓDŹ'],
])('normalizes the prefix %j to %j', (text, expectedPrefix) => {
  expect(refPrefixSchema.parse(text)).toBe(expectedPrefix);
});

test.each(['', '  ', 'AC ME', 'ACME-', '-ACME', 'A/B', '<b>', 'ABCDEFGHIJKLM'])('rejects the prefix %j', (text) => {
  expect(refPrefixSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['email', ''],
  ['email', 'josé+office@example.co.uk '],
  ['phone', ''],
  ['phone', '+44 (0)113 496 0000'],
])('accepts the %s %j', (field, text) => {
  expect(getCompanyTextError(field, text)).toBeUndefined();
});

test.each([
  ['email', 'office@example', /full address/],
  ['email', 'office example.com', /full address/],
  ['phone', 'call us', /digits/],
])('reports the %s %j', (field, text, expectedMessage) => {
  expect(getCompanyTextError(field, text)).toMatch(expectedMessage);
});
