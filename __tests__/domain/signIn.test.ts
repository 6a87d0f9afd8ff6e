import { applyCodeInput } from '@/domain/signIn';

test.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['drops the spaces of a pasted code', '', ' 123 456\n', '123456'],
  ['keeps six digits of a longer paste', '', '123456, for 10 min', '123456'],
  ['starts again after a complete code', '123456', '1234569', '9'],
  ['replaces a partial code by a pasted one', '48', '48482913', '482913'],
  ['accepts an autofill that replaces the text', '48', '482913', '482913'],
  [
    'replaces a complete code by a pasted one',
    '123456',
    '123456654321',
    '654321',
  ],
])('the code input %s', (_, previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text)).toBe(expectedCode);
});
