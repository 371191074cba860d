import { buildValues } from '../../../test/fixtures/importedContacts';
import { buildPerson } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import type { Person } from '../people/person';
import { findDuplicates } from './findDuplicates';

const emails = buildValues('mara@example.com');
const phones = buildValues('020 7946 0001');
const birthday = { birthDay: 14, birthMonth: 3 };

async function listReasons(people: Partial<Person>[]) {
  const pairs = await findDuplicates(createAppData({ people: people.map(buildPerson) }).people);
  return pairs.map(({ reason }) => reason);
}

test.each<[string, Partial<Person>, Partial<Person>]>([
  ['Same name', {}, { name: 'mára test' }],
  ['Same name and email address', { emails }, { emails }],
  ['Same name and phone number', { phones }, { phones: buildValues('+44 20 7946 0001') }],
  ['Same name and birthday', birthday, birthday],
  ['Similar name', {}, { name: 'Test, Mara' }],
  ['Similar name, same birthday', birthday, { name: 'Mara', ...birthday }],
  ['Similar name, same email address', { emails }, { name: 'Mara Jones', emails }],
  ['Similar name, same phone number', { phones }, { name: 'Mara T', phones }],
  ['Same email address', { emails }, { name: 'Mum', emails }],
  ['Same mobile number', { phones }, { name: 'Mum', phones: [{ ...phones[0], label: 'Mobile' }] }],
])('a pair is suggested with the reason "%s"', async (reason, first, second) => {
  expect(await listReasons([first, second])).toEqual([reason]);
});

test.each<[string, Partial<Person>, Partial<Person>]>([
  ['a couple with one landline', { phones }, { name: 'Ben Test', phones }],
  ['twins', birthday, { name: 'Ben Test', ...birthday }],
  ['namesakes with different birthdays', birthday, { ...birthday, birthDay: 15 }],
])('%s are not suggested', async (_title, first, second) => {
  expect(await listReasons([first, second])).toEqual([]);
});

test('the most convincing pair comes first', async () => {
  const people = [{ name: 'Ada' }, { name: 'Ada' }, { emails }, { emails }];
  expect(await listReasons(people)).toEqual(['Same name and email address', 'Same name']);
});

test('1,000 namesakes give 999 pairs', async () => {
  expect(await listReasons(Array.from({ length: 1000 }, () => ({})))).toHaveLength(999);
});
