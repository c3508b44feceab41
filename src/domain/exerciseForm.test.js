import * as fc from 'fast-check';
import * as v from 'valibot';

import { exerciseFormSchema } from './exerciseForm';

/** The value that a field is saved as, or its fault. */
function read(field, typed) {
  const { output, issues } = v.safeParse(exerciseFormSchema.entries[field], typed);
  return issues ? issues[0].message : output;
}

test.each([
  ['  Wall \t sit\n', 'Wall sit'],
  ['Releve\u0301', 'Relevé'],
  ['💪'.repeat(40), '💪'.repeat(40)],
  [` ${'a'.repeat(40)} `, 'a'.repeat(40)],
  ['a'.repeat(41), 'nameTooLong'],
  ['', 'nameMissing'],
  [' \u200b\u3164\u2800 ', 'nameMissing'],
])('the name %j gives %j', (typed, expected) => {
  expect(read('name', typed)).toBe(expected);
});

test.each(['2.5', '2,5', '1e1', '', ' ', '0', '61', '-3', '0x10', '1 2', '²', '۲٫۵'])(
  '%j is not a number of minutes',
  (typed) => {
    expect(read('suggestedMinutes', typed)).toBe('minutesInvalid');
  },
);

test("minutes are read in every script's digits", () => {
  const scripts = fc.constantFrom('latn', 'arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide');
  fc.assert(
    fc.property(scripts, fc.integer({ min: 1, max: 60 }), (numberingSystem, minutes) => {
      const typed = minutes.toLocaleString('en', { numberingSystem });
      expect(read('suggestedMinutes', ` ${typed} `)).toBe(minutes);
    }),
  );
});

test('a description keeps its lines, up to 500 code points', () => {
  expect(read('description', ' Sit.\nHold. ')).toBe('Sit.\nHold.');
  expect(read('description', '💪'.repeat(500))).toBe('💪'.repeat(500));
  expect(read('description', 'a'.repeat(501))).toBe('descriptionTooLong');
});
