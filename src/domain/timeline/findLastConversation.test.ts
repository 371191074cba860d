import { buildMoment, TODAY } from '../../../test/fixtures/records';
import type { Moment } from '../moments/moment';
import { findLastConversation } from './findLastConversation';

const call = buildMoment({ personId: 'mara', kind: 'Call', date: '2026-12-01' });

describe('findLastConversation', () => {
  test.each<[string, Partial<Moment>]>([
    ['a planned meeting', { kind: 'Meeting', date: '2027-01-12' }],
    ['a milestone', { kind: 'Milestone', date: TODAY }],
    ['a Contact moment without a note', { kind: 'Contact', date: TODAY }],
  ])('skips %s', (_, fields) => {
    const newerMoment = buildMoment({ personId: 'mara', ...fields });
    expect(findLastConversation([newerMoment, call], TODAY)).toBe(call);
  });

  test('returns a Contact moment that has a note', () => {
    const contact = buildMoment({
      personId: 'mara',
      kind: 'Contact',
      date: TODAY,
      note: 'New job',
    });
    expect(findLastConversation([contact, call], TODAY)).toBe(contact);
  });
});
