import * as v from 'valibot';

import { toAppRecords } from '../../src/domain/data/appData';
import { momentSchema } from '../../src/domain/moments/moment';
import { personSchema } from '../../src/domain/people/person';
import { createLargeDataset } from './createLargeDataset';

const OPTIONS = { personCount: 300, momentCount: 3000, seed: 7, today: '2027-01-11' };

const { people, moments } = toAppRecords(createLargeDataset(OPTIONS));

test('createLargeDataset returns the requested number of records, with unique ids', () => {
  expect(new Set([...people, ...moments].map(({ id }) => id)).size).toBe(3300);
});

test('createLargeDataset returns records that validation leaves unchanged', () => {
  expect(v.parse(v.array(personSchema), people)).toEqual(people);
  expect(v.parse(v.array(momentSchema), moments)).toEqual(moments);
});

test('createLargeDataset returns the same people for the same seed', () => {
  expect(toAppRecords(createLargeDataset(OPTIONS)).people).toEqual(people);
});
