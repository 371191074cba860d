import { buildMoment, TODAY } from '../../../test/fixtures/records';
import type { Moment } from '../moments/moment';
import type { ImportantDate } from '../people/person';
import { listTimelineItems, type TimelineItem } from './listTimelineItems';

function buildMoments(...dates: string[]): Moment[] {
  return dates.map((date) => buildMoment({ personId: 'mara', date, title: date }));
}

function buildImportantDate(label: string, date: string): ImportantDate {
  return { id: label, label, date, yearly: true };
}

function getTitle(item: TimelineItem): string {
  if (item.type === 'heading') return item.title;
  return item.type === 'moment' ? item.moment.title : item.importantDate.label;
}

describe('listTimelineItems', () => {
  test('returns no rows without moments and important dates', () => {
    expect(listTimelineItems([], [], TODAY)).toEqual([]);
  });

  test('puts a heading before each year', () => {
    const items = listTimelineItems(
      buildMoments('2026-12-01', '2026-01-01', '2024-05-05'),
      [],
      TODAY,
    );
    expect(items.map(getTitle)).toEqual(['2026', '2026-12-01', '2026-01-01', '2024', '2024-05-05']);
  });

  test('groups the moments after today as planned, whatever their year', () => {
    const items = listTimelineItems(buildMoments('2028-03-01', '2027-01-12', TODAY), [], TODAY);
    expect(items.map(getTitle)).toEqual(['Planned', '2028-03-01', '2027-01-12', '2027', TODAY]);
  });

  test('orders important dates among the moments by date', () => {
    const dates = [
      buildImportantDate('Graduation', '2026-01-05'),
      buildImportantDate('Wedding', '2026-06-15'),
    ];
    const items = listTimelineItems(buildMoments('2026-12-01', '2026-03-01'), dates, TODAY);
    expect(items.map(getTitle)).toEqual([
      '2026',
      '2026-12-01',
      'Wedding',
      '2026-03-01',
      'Graduation',
    ]);
  });

  test('puts an important date after the moments of its day', () => {
    const items = listTimelineItems(
      buildMoments('2026-06-15'),
      [buildImportantDate('Wedding', '2026-06-15')],
      TODAY,
    );
    expect(items.map(getTitle)).toEqual(['2026', '2026-06-15', 'Wedding']);
  });

  test('marks the last entry of each group', () => {
    const items = listTimelineItems(
      buildMoments('2026-12-01', '2026-01-01', '2024-05-05'),
      [],
      TODAY,
    );
    const flags = items.flatMap((item) => (item.type === 'heading' ? [] : item.isLastInGroup));
    expect(flags).toEqual([false, true, true]);
  });
});
