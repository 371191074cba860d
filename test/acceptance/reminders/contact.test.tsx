import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/fakeServices';
import { openProfile } from '../../support/openProfile';
import { restartApp } from '../../support/renderApp';
import { listMomentLabels } from '../../support/screenQueries';
import { resumeAppAt } from '../../support/systemEvents';
import { fillField, tap } from '../../support/userActions';

const MOBILE = { label: 'Mobile', value: '+44 7700 900101' };
const CONTACT_FIELDS = {
  phones: [MOBILE],
  emails: [{ label: '', value: 'mara+home@example.com' }],
};

async function leaveAndReturn(services: FakeServices, returnTime = services.clock.now) {
  await act(() => services.appLifecycle.emitState('background'));
  await resumeAppAt(services, returnTime);
}

test.each([
  ['Call', 'tel:+447700900101'],
  ['Message', 'sms:+447700900101'],
  ['Email', 'mailto:mara%2Bhome@example.com'],
])('%s opens %s', async (buttonName, url) => {
  const { linkOpener } = await openProfile(CONTACT_FIELDS);
  await tap(buttonName);
  expect(linkOpener.openedUrls).toEqual([url]);
});

test('a person without a phone number or email address has no contact buttons', async () => {
  await openProfile();
  expect(screen.queryByRole('button', { name: /^(Call|Message|Email)$/ })).toBeNull();
});

test('Call asks which number to use when there are several', async () => {
  const { linkOpener } = await openProfile({
    phones: [MOBILE, { label: 'Work', value: '020 7946 0018' }],
  });
  await tap('Call', '020 7946 0018, Work');
  expect(linkOpener.openedUrls).toEqual(['tel:02079460018']);
});

test('Call says so when no app handles it', async () => {
  const { linkOpener } = await openProfile(CONTACT_FIELDS);
  linkOpener.hasUrlHandler = false;
  await tap('Call');
  expect(screen.getByText('No app on this phone can call +44 7700 900101')).toBeOnTheScreen();
});

test('a call that no app handled is not offered for logging', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  services.linkOpener.hasUrlHandler = false;
  await tap('Call');
  await leaveAndReturn(services);
  expect(screen.queryByText('Did you reach Mara?')).toBeNull();
});

test('Call says so when the value is not a phone number', async () => {
  await openProfile({ phones: [{ label: '', value: 'ask Ben' }] });
  await tap('Call');
  expect(screen.getByText(/^“ask Ben” doesn’t look like a phone number/)).toBeOnTheScreen();
});

test('one tap logs a call after the return', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  await tap('Call');
  await leaveAndReturn(services);
  await tap('Log call', 'Timeline');
  expect(listMomentLabels()).toEqual(['Phone call, Call, 11 January 2027']);
});

test('a logged email keeps its note', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  await tap('Email');
  await leaveAndReturn(services);
  await tap('Note (optional)');
  await fillField('Note', 'Sent the photos');
  await tap('Log email', 'Timeline');
  expect(listMomentLabels()).toEqual(['Sent an email, Message, 11 January 2027, Sent the photos']);
});

test('a call logged on the next day keeps the day of the call', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  await tap('Call');
  await leaveAndReturn(services, new Date(2027, 0, 12, 9));
  await tap('Log call', 'Timeline');
  expect(listMomentLabels()).toEqual(['Phone call, Call, 11 January 2027']);
});

test('declining the offer logs nothing', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  await tap('Call');
  await leaveAndReturn(services);
  await tap('Not this time', 'Timeline');
  expect(listMomentLabels()).toEqual([]);
});

test('the offer to log a call appears after the system ended the app during it', async () => {
  const services = await openProfile(CONTACT_FIELDS);
  await tap('Call');
  await act(() => services.appLifecycle.emitState('background'));

  await restartApp(services);

  expect(await screen.findByText('Did you reach Mara?')).toBeOnTheScreen();
});
