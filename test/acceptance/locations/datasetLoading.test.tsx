import { hasLoadedCities } from '../../../src/domain/locations/cities';
import { buildPerson, buildTrip } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { tap } from '../../support/userActions';

// This test has its own file, because the dataset stays loaded for the rest of a test file.
test('the cities load when Places opens, not at start-up', async () => {
  await renderApp({
    people: [buildPerson({ city: 'Lyon', country: 'France' })],
    trips: [buildTrip()],
  });
  expect(hasLoadedCities()).toBe(false);

  await tap('Places');
  expect(hasLoadedCities()).toBe(true);
});
