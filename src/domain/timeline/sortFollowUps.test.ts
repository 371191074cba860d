import { sortFollowUps } from './sortFollowUps';

function sortIndexes(...dueDates: (string | null)[]): string[] {
  const followUps = dueDates.map((dueDate, index) => ({ id: String(index), text: 'Ask', dueDate }));
  return sortFollowUps(followUps).map(({ id }) => id);
}

describe('sortFollowUps', () => {
  test('puts the earliest due date first and the undated last', () => {
    expect(sortIndexes('2027-03-01', null, '2027-01-05')).toEqual(['2', '0', '1']);
  });

  test('puts the newest undated follow-up first', () => {
    expect(sortIndexes(null, null)).toEqual(['1', '0']);
  });
});
