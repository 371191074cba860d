import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { openPerson, tap } from '../../support/userActions';

function renderAppWithMara() {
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
