import { expect, test } from 'vitest';

import { extractCode } from './extractCode';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '1', '12', '1'],
  ['a code with a space', '123 456', '', '123456'],
  ['a code with a hyphen and a line break', '123-456\n', '', '123456'],
  ['full-width digits', '１２３４５６', '', '123456'],
  ['a sentence from the email', 'Your code is 123456. Enter it within 10 minutes.', '', '123456'],
  ['a code pasted after typed digits', '98123 456', '98', '123456'],
  ['a code autofilled over the same first digits', '123456', '12', '123456'],
  ['a seventh digit', '1234567', '123456', '123456'],
])('reads %s', (_, fieldText, previousCode, expectedCode) => {
  expect(extractCode(fieldText, previousCode)).toBe(expectedCode);
});
