import { expect, test } from 'vitest';

import { emailSchema, signInCodeSchema } from './auth';

test.each([
  ['spaces and capitals', ' Ana@Example.com\u00A0'],
  ['direction marks', '\u202Aana@example.com\u202C'],
  ['a full-width at sign', 'ana\uFF20example.com'],
])('an address with %s is the plain address', (_title, email) => {
  expect(emailSchema.parse(email)).toBe('ana@example.com');
});

test.each([
  ['a hyphen', '123-456'],
  ['a zero-width space', '\u200B123456'],
  ['full-width digits', '\uFF11\uFF12\uFF13\uFF14\uFF15\uFF16'],
])('a code with %s is the plain code', (_title, code) => {
  expect(signInCodeSchema.parse(code)).toBe('123456');
});
