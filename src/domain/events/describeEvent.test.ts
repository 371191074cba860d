import { buildPerson, TODAY } from '../../../test/fixtures/records';
import { describeEvent } from './describeEvent';

test.each([
  { label: null, age: 34, isDeceased: false, expected: 'Turns 34' },
  { label: null, age: null, isDeceased: false, expected: 'Birthday' },
  { label: null, age: 0, isDeceased: false, expected: 'Birthday' },
  { label: null, age: 90, isDeceased: true, expected: 'Would have turned 90' },
  { label: null, age: null, isDeceased: true, expected: 'Would have had a birthday' },
  { label: 'Anniversary', age: null, isDeceased: false, expected: 'Anniversary' },
])(
  'label $label, age $age and isDeceased $isDeceased read $expected',
  ({ label, age, isDeceased, expected }) => {
    const person = buildPerson({ isDeceased });
    expect(describeEvent({ person, date: TODAY, label, age })).toBe(expected);
  },
);
