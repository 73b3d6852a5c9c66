import { INVITATION_CODE, SIGN_IN_CODE } from '../accountSchemas.js';
import { extractCode } from '../codeInput.js';

test.each([
  ['012', '012'],
  [' 012 345\n', '012345'],
  ['0123456', '012345'],
  ['Your Fennlet sign-in code is 012345. It expires in 10 minutes.', '012345'],
])('reads the sign-in input %j as %s', (text, expectedCode) => {
  expect(extractCode(text, SIGN_IN_CODE)).toBe(expectedCode);
});

test.each([
  ['abcd–2345', 'ABCD2345'],
  ['Choose “Join a family with a code” and enter ABCD-2345. It works once.', 'ABCD2345'],
])('reads the invitation input %j as %s', (text, expectedCode) => {
  expect(extractCode(text, INVITATION_CODE)).toBe(expectedCode);
});
