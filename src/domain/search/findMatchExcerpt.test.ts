import { buildPerson } from '../../../test/fixtures/records';
import { findMatchExcerpt } from './findMatchExcerpt';

test('findMatchExcerpt returns null when the name contains every term', () => {
  expect(findMatchExcerpt(buildPerson({ name: 'Ada', notes: 'Ada' }), ['ada'])).toBeNull();
});

test('findMatchExcerpt starts a long note a few words before the match', () => {
  const person = buildPerson({
    notes: `${'Große Straße. '.repeat(40)}Afterwards she bought kayaks.`,
  });

  expect(findMatchExcerpt(person, ['kayak'])).toEqual({
    label: 'Notes',
    text: '…she bought kayaks.',
  });
});
