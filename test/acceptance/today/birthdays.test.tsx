import { screen } from '@testing-library/react-native';

import type { Person } from '../../../src/domain/people/person';
import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { resumeAppAt } from '../../support/systemEvents';
import { tap } from '../../support/userActions';

const PHONES = [{ label: 'Mobile', value: '+44 7700 900101' }];

function renderBirthday(fields: Partial<Person> = {}) {
  return renderApp({
    people: [buildPerson({ birthDay: 11, birthMonth: 1, birthYear: 1990, ...fields })],
  });
}

function renderUpcomingBirthdays(length: number) {
  const people = Array.from({ length }, (_, index) =>
    buildPerson({ name: `Person ${index}`, birthDay: 20, birthMonth: 1 }),
  );
  return renderApp({ people });
}

describe('the birthday card', () => {
  test.each([
    ['Message', 'sms:+447700900101'],
    ['Call', 'tel:+447700900101'],
  ])('%s opens %s', async (title, expectedUrl) => {
    const { linkOpener } = await renderBirthday({ phones: PHONES });
    await tap(`${title} Mara Test`);
    expect(linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  test('offers Email for a person with only an address', async () => {
    const { linkOpener } = await renderBirthday({
      emails: [{ label: '', value: 'mara@example.com' }],
    });
    await tap('Email Mara Test');
    expect(linkOpener.openedUrls).toEqual(['mailto:mara@example.com']);
  });

  test('offers to add a missing number', async () => {
    await renderBirthday();
    await tap('Add number for Mara Test');
    expect(screen.getByRole('heading', { name: 'Phone and email' })).toBeVisible();
  });

  test('acknowledges a logged contact', async () => {
    await renderBirthday();
    await tap(/^Talked today/);
    expect(screen.getByText('You’ve been in touch today')).toBeVisible();
  });

  test('shows gift ideas', async () => {
    await renderBirthday({
      giftIdeas: [
        { id: 'first', title: 'Film' },
        { id: 'second', title: 'Apron' },
      ],
    });
    expect(screen.getByText('Gift ideas: Film · Apron')).toBeVisible();
  });

  test('has confetti', async () => {
    await renderBirthday();
    expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens the profile', async () => {
    await renderBirthday();
    await tap('Mara Test, Turns 37');
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  });
});

test('an important date that falls today is in the top section', async () => {
  const importantDates = [{ id: 'date', label: 'Anniversary', date: '2019-01-11', yearly: true }];
  await renderApp({ people: [buildPerson({ importantDates })] });
  expect(screen.getByRole('heading', { name: 'Important dates today' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mara Test, Anniversary' })).toBeVisible();
});

describe('Coming up', () => {
  test('with five rows has no See all', async () => {
    await renderUpcomingBirthdays(5);
    expect(listButtonNames(/^See all/)).toEqual([]);
  });

  test('with seven rows shows five until See all is tapped', async () => {
    await renderUpcomingBirthdays(7);
    expect(listButtonNames(/^Person \d/)).toHaveLength(5);
    await tap('See all 7, Coming up');
    expect(listButtonNames(/^Person \d/)).toHaveLength(7);
  });

  test('with 400 rows mounts 25 per tap', async () => {
    await renderUpcomingBirthdays(400);
    await tap('See all 400, Coming up');
    expect(listButtonNames(/^Person \d/)).toHaveLength(25);
    await tap('Show more, Coming up');
    expect(listButtonNames(/^Person \d/)).toHaveLength(50);
  });
});

describe('a birthday tomorrow moves to Birthdays today', () => {
  test('when the app returns to the foreground on the next day', async () => {
    const services = await renderBirthday({ birthDay: 12 });
    await resumeAppAt(services, new Date(2027, 0, 12, 8));
    expect(screen.getByRole('heading', { name: 'Birthdays today' })).toBeVisible();
  });

  test('at midnight while the app is open', async () => {
    const { clock } = await renderBirthday({ birthDay: 12 });
    clock.now = new Date(2027, 0, 12, 0, 0);
    await advanceTime(60_000);
    expect(screen.getByRole('heading', { name: 'Birthdays today' })).toBeVisible();
  });
});
