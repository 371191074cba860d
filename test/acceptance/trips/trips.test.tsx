import { screen } from '@testing-library/react-native';

import { buildMoment, buildPerson, buildTrip } from '../../fixtures/records';
import { renderApp, restartApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { fillField, tap } from '../../support/userActions';

const LYON = { city: 'Lyon', country: 'France' };
const LYON_RECORDS = {
  people: [
    buildPerson({
      id: 'camille',
      name: 'Camille Roux',
      ...LYON,
      birthDay: 7,
      birthMonth: 2,
      birthYear: 1996,
      giftIdeas: [{ id: 'gift', title: 'Linen apron' }],
      sizes: [{ label: 'Shoe', value: 'EU 38' }],
    }),
    buildPerson({ id: 'louis', name: 'Louis Martin', ...LYON }),
    buildPerson({ name: 'Noé Favre', city: 'Geneva', country: 'Switzerland' }),
    buildPerson({ name: 'Inès Petit', city: 'Paris', country: 'France' }),
    buildPerson({ name: 'Henri Roux', ...LYON, isDeceased: true }),
  ],
  moments: [
    buildMoment({ personId: 'camille', date: '2026-06-11' }),
    buildMoment({ personId: 'louis', date: '2024-01-11' }),
  ],
};

async function openLyonTrip() {
  const services = await renderApp({ ...LYON_RECORDS, trips: [buildTrip()] });
  await tap('Places', /^Next trip/);
  return services;
}

describe('planning a trip', () => {
  test('a suggested city and two dates make a trip that survives a restart', async () => {
    const services = await renderApp(LYON_RECORDS);
    await tap('Places', 'Plan a trip');
    await fillField('City', 'ly');
    await tap('Lyon, France', /^First day/, '20 January 2027', /^Last day/, '24 January 2027');
    await tap('Save');
    expect(screen.getByText('France · 20–24 January · 1 hour ahead of you')).toBeOnTheScreen();

    await restartApp(services);
    await tap('Places');
    expect(
      screen.getByRole('button', { name: /Lyon, 20–24 January · 3 people to see$/ }),
    ).toBeOnTheScreen();
  });

  test('a city’s screen starts a trip to that city', async () => {
    await renderApp(LYON_RECORDS);
    await tap('Places', /^France,/, /^Lyon,/, 'Plan a trip to Lyon');
    expect(screen.getByText('3 people to see')).toBeOnTheScreen();
    expect(screen.getByText('In and around Lyon')).toBeOnTheScreen();
  });

  test('saving an empty form shows every error', async () => {
    await renderApp();
    await tap('Places', 'Plan a trip', 'Save');
    expect(screen.getByText('City is required')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose a date')).toHaveLength(2);
  });

  async function cancelWithTypedCity() {
    await renderApp();
    await tap('Places', 'Plan a trip');
    await fillField('City', 'Oslo');
    await tap('Cancel');
  }

  test('"Keep editing" after Cancel keeps the typed city', async () => {
    await cancelWithTypedCity();

    await tap('Keep editing');

    expect(screen.getByDisplayValue('Oslo')).toBeOnTheScreen();
  });

  test('Discard after Cancel leaves the editor', async () => {
    await cancelWithTypedCity();

    await tap('Discard');

    expect(screen.queryByDisplayValue('Oslo')).toBeNull();
  });
});

describe('a trip', () => {
  test('lists residents by longest since meeting, then people nearby across the border', async () => {
    await openLyonTrip();
    expect(listButtonNames(/^\S+ (Roux|Martin|Favre|Petit),/)).toEqual([
      'Louis Martin, Last met 3 years ago',
      'Camille Roux, Last met 7 months ago',
      'Noé Favre, Geneva · 110 km',
    ]);
  });

  test('shows a birthday during the stay with gift ideas and sizes', async () => {
    await openLyonTrip();
    expect(screen.getByRole('button', { name: /^Camille turns 31/ })).toHaveTextContent(
      /Linen apron.*Shoe EU 38/,
    );
  });

  test('"We met" puts a meeting on the timeline', async () => {
    await openLyonTrip();
    await tap('We met, Louis Martin', 'Louis Martin, Met today', 'Timeline');
    expect(screen.getByText('Met up')).toBeOnTheScreen();
  });

  test('"We met" is reverted by Undo', async () => {
    await openLyonTrip();
    await tap('We met, Louis Martin', /^Undo/);
    expect(screen.getByText('Last met 3 years ago')).toBeOnTheScreen();
  });

  test('follows an edited destination', async () => {
    await openLyonTrip();
    await tap('Edit trip');
    await fillField('City', 'Paris');
    await tap('Save');
    expect(screen.getByRole('button', { name: 'We met, Inès Petit' })).toBeOnTheScreen();
  });

  test('leaves Places when deleted', async () => {
    await openLyonTrip();

    await tap('More actions', /^Delete trip/);

    expect(screen.queryByText(/^Next trip/)).toBeNull();
  });

  test('returns to Places when its deletion is undone', async () => {
    await openLyonTrip();

    await tap('More actions', /^Delete trip/, /^Undo/);

    expect(screen.getByText('Next trip · in 25 days')).toBeOnTheScreen();
  });

  test('to an ambiguous city lists people nearby once the user chooses the city', async () => {
    await renderApp({
      people: [buildPerson({ city: 'Salem, OR', country: 'USA' })],
      trips: [buildTrip({ city: 'Portland', country: 'USA' })],
    });
    await tap('Places', /^Next trip/);
    expect(screen.queryByText('Mara Test')).toBeNull();

    await tap('Portland, Oregon');
    expect(screen.getByText('Mara Test')).toBeOnTheScreen();
  });

  test('that has ended is reachable from Places', async () => {
    await renderApp({ trips: [buildTrip({ startDate: '2026-05-01', endDate: '2026-05-03' })] });
    await tap('Places', 'All trips, 1 past', 'Lyon, 1–3 May 2026');
    expect(screen.getByRole('heading', { name: 'Lyon' })).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('shows a trip that starts in 7 days', async () => {
    await renderApp({ ...LYON_RECORDS, trips: [buildTrip({ startDate: '2027-01-18' })] });
    expect(screen.getByText('Next trip · in 7 days')).toBeOnTheScreen();
  });

  test('does not show a trip that starts in 8 days', async () => {
    await renderApp({ ...LYON_RECORDS, trips: [buildTrip({ startDate: '2027-01-19' })] });
    expect(screen.queryByText(/^Next trip/)).toBeNull();
  });
});
