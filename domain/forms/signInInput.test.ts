import { emailSchema, extractCode } from './signInInput';

test.each([
  'asha@example.com',
  ' Asha@Example.COM\n',
  'asha @example. com',
  '\u202aasha@example.com',
])('the email %j is read as asha@example.com', text => {
  expect(emailSchema.parse(text)).toBe('asha@example.com');
});

test.each([
  'asha',
  'asha@gmail',
  'asha@gmail,com',
  'a@b@c.in',
  'asha@.com',
  `${'a'.repeat(300)}@b.in`,
])('the email %j is refused', text => {
  expect(emailSchema.safeParse(text).error.issues[0].message).toMatch(/look like an email/);
});

test('a blank email asks for one', () => {
  expect(emailSchema.safeParse('  ').error.issues[0].message).toBe('Enter your email address.');
});

test.each([
  ['123', '123'],
  ['012345', '012345'],
  [' 123 456 ', '123456'],
  ['123-456', '123456'],
  ['1234567', '123456'],
  ['Valid for 10 minutes: 123456 is your code', '123456'],
  ['abc', ''],
])('the code in %j is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
