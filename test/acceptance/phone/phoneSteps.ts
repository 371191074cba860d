import { screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { openPerson, tap } from '../../support/userActions';

export function renderAppWithMara() {
  return renderApp({ people: [buildPerson({ id: 'mara' })] });
}

export async function openProfileMenu() {
  const services = await renderAppWithMara();
  await openPerson('Mara Test');
  await tap('More actions');
  return services;
}

/** Opens Moment Editor from the menu of the People tab's selection mode. */
export async function openMomentEditor() {
  const services = await renderAppWithMara();
  await tap('People', /^Select/, /^Mara Test/, 'More', 'Add a moment');
  return services;
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}
