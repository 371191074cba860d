import { buildPerson } from '../../../test/fixtures/records';
import { createAppData } from '../data/appData';
import { TaskCancelledError } from '../tasks/taskRunner';
import { hasLoadedCities } from './cities';
import { prepareLocations } from './prepareLocations';

const { people } = createAppData({ people: [buildPerson()] });

test('prepareLocations loads the cities, even when nobody has a location', async () => {
  await prepareLocations(people);
  expect(hasLoadedCities()).toBe(true);
});

test('prepareLocations rejects with TaskCancelledError when its signal is aborted', async () => {
  await expect(prepareLocations(people, AbortSignal.abort())).rejects.toThrow(TaskCancelledError);
});
