import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../support/renderApp';
import { fillField, tap } from '../../support/userActions';

async function saveCustomInterval(text: string) {
  await renderApp();
  await tap('Settings', /^Default contact interval/, 'Custom');
  await fillField('Contact interval in days', text);
  await tap('Save');
}

test('a preset becomes the default contact interval', async () => {
  await renderApp();
  await tap('Settings', /^Default contact interval/, 'Quarterly', 'Save');
  expect(screen.getByText('Every 90 days')).toBeVisible();
});

test('a custom number becomes the default contact interval', async () => {
  await saveCustomInterval('45');
  expect(screen.getByText('Every 45 days')).toBeVisible();
});

test.each(['0', '366', '', '1.5'])('the custom interval %j is refused', async (text) => {
  await saveCustomInterval(text);
  expect(screen.getByText('Contact interval must be 1–365 days')).toBeOnTheScreen();
});

test.each(['14 days', 'Dark'])('the choice %s survives a restart', async (name) => {
  const services = await renderApp();
  await tap('Settings', name);
  await restartApp(services);
  await tap('Settings');
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('Settings says that a backup is how to change phones', async () => {
  await renderApp();
  await tap('Settings');
  expect(screen.getByText(/cloud backup.*To change phones, export a backup/)).toBeVisible();
});

test('Credits names the source of the city data', async () => {
  await renderApp();
  await tap('Settings', 'Credits');
  expect(screen.getByText(/city-timezones/)).toBeOnTheScreen();
});
