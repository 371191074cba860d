import { buildCircle, buildPerson } from '../../../test/fixtures/records';
import { createTestStore } from '../../../test/support/testStore';
import { setCircleMembership } from './bulkEdits';

jest.useFakeTimers();

test('setCircleMembership skips a person who is in 200 circles', async () => {
  const circleIds = Array.from({ length: 200 }, (_, index) => `circle-${index}`);
  const store = await createTestStore({ people: [buildPerson({ id: 'mara', circleIds })] });

  setCircleMembership(store, ['mara'], buildCircle({ id: 'choir' }), true);

  expect(store.state.data.people.get('mara')?.circleIds).toHaveLength(200);
});
