import { buildPerson } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { addFollowUp, updateFollowUp } from './followUps';

function buildFollowUps(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    text: 'Ask',
    dueDate: null,
  }));
}

test('addFollowUp throws when the person has 50 follow-ups', async () => {
  const store = await createTestStore({
    people: [buildPerson({ id: 'mara', followUps: buildFollowUps(50) })],
  });
  expect(() => addFollowUp(store, 'mara', { text: 'Ask', dueDate: null })).toThrow(
    'followUps.length must not exceed 50',
  );
});

test('updateFollowUp keeps the index of the follow-up', async () => {
  const store = await createTestStore({
    people: [buildPerson({ id: 'mara', followUps: buildFollowUps(2) })],
  });
  updateFollowUp(store, 'mara', { id: '0', text: 'Edited', dueDate: null });
  expect(store.state.data.people.get('mara')?.followUps).toMatchObject([
    { text: 'Edited' },
    { text: 'Ask' },
  ]);
});
