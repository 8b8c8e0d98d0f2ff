import { NO_TARGETS } from '../targets';
import { createMemberFormSchema, toMemberFormValues } from './memberForm';

function parseForm(values) {
  return createMemberFormSchema('en-IN').safeParse({
    ...toMemberFormValues(),
    name: 'Asha',
    ...values,
  });
}

test('blank targets mean no targets', () => {
  expect(parseForm({}).data).toEqual({ name: 'Asha', ...NO_TARGETS });
});

test('a target can be typed with a group separator', () => {
  expect(parseForm({ kcalTarget: '1,800' }).data.kcalTarget).toBe(1800);
});

test.each([
  [{ name: '  ' }, 'Enter a name.'],
  [{ name: 'a'.repeat(41) }, 'Use at most 40 characters.'],
  [{ kcalTarget: '10001' }, 'Enter a number from 0 to 10,000.'],
  [{ proteinG: '1001' }, 'Enter a number from 0 to 1,000.'],
  [{ fatG: '55.5' }, 'Enter a whole number.'],
])('%j is refused with "%s"', (values, expectedMessage) => {
  expect(parseForm(values).error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
