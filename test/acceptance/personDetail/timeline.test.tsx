import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../../src/domain/dates/calendarDate';
import { TODAY } from '../../fixtures/records';
import { openProfile } from '../../support/openProfile';
import { listMomentLabels } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

async function deleteThroughAccessibilityAction(name: RegExp) {
  const nativeEvent = { actionName: 'delete' };
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent });
}

test('an empty timeline leads to Moment Editor', async () => {
  await openProfile();
  await tap('Timeline', 'Add the first moment');
  expect(screen.getByRole('heading', { name: 'New moment' })).toBeOnTheScreen();
});

test('moments are grouped by year, after the planned ones', async () => {
  await openProfile({}, [{ date: '2025-05-01' }, { date: '2027-02-01' }, { date: '2026-12-01' }]);
  await tap('Timeline');
  const headings = screen.getAllByRole('heading', { name: /^(Planned|\d{4})$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Planned', '2026', '2025']);
});

test('an important date appears without being a control', async () => {
  await openProfile({
    importantDates: [{ id: 'date', label: 'Wedding', date: '2019-06-15', yearly: true }],
  });
  await tap('Timeline');
  expect(screen.getByText('Wedding')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Wedding/ })).toBeNull();
});

test('the Delete accessibility action removes the moment', async () => {
  await openProfile({}, [{ title: 'Coffee' }, { title: 'Lunch' }]);
  await tap('Timeline');
  await deleteThroughAccessibilityAction(/^Coffee/);
  expect(listMomentLabels()).toEqual(['Lunch, Meeting, 1 December 2026']);
});

test('Undo restores a deleted moment', async () => {
  await openProfile({}, [{ title: 'Coffee' }]);
  await tap('Timeline');
  await deleteThroughAccessibilityAction(/^Coffee/);
  await tap('Undo');
  expect(listMomentLabels()).toEqual(['Coffee, Meeting, 1 December 2026']);
});

test('deleting the latest call corrects the last contact', async () => {
  await openProfile({ lastContactAt: '2026-12-02' }, [{ kind: 'Call', date: TODAY }]);
  await tap('Timeline', /^Coffee/, 'Delete moment', 'Details');
  expect(screen.getByText('overdue 10 days')).toBeOnTheScreen();
});

test('a timeline of 2,000 moments mounts only the visible rows', async () => {
  await openProfile(
    {},
    Array.from({ length: 2000 }, (_, index) => ({ date: addDays(TODAY, -index) })),
  );
  await tap('Timeline');
  const rowCount = listMomentLabels().length;
  expect(rowCount).toBeGreaterThan(5);
  expect(rowCount).toBeLessThan(25);
});
