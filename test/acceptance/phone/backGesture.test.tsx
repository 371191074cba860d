import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from '../../support/renderApp';
import { queryHeading } from '../../support/screenQueries';
import { pressAndroidBackButton } from '../../support/systemEvents';
import { fillField, tap } from '../../support/userActions';
import { openMomentEditor, openProfileMenu } from './phoneSteps';

function findTopmostDialog() {
  return screen.container.queryAll(({ props }) => props['aria-modal'] === true)[0];
}

/** Presses Android's back button, or performs VoiceOver's escape gesture on iOS. */
async function goBack() {
  if (Platform.OS === 'android') await pressAndroidBackButton();
  else await fireEvent(findTopmostDialog(), 'accessibilityEscape');
  await advanceTime(0);
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

test('back closes a sheet and stays on its screen', async () => {
  await openProfileMenu();

  await goBack();

  expect(screen.queryByText('Archive')).toBeNull();
  expect(queryButton('More actions')).toBeOnTheScreen();
});

test('back closes a dialog without confirming it', async () => {
  await openProfileMenu();
  await tap('Delete');

  await goBack();

  expect(queryHeading('Delete Mara Test?')).toBeNull();
  expect(queryButton('More actions')).toBeOnTheScreen();
});

test('back asks before it discards the text in a sheet', async () => {
  await openMomentEditor();
  await fillField('Title', 'Picnic');

  await goBack();

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

test('back closes only the topmost of two sheets', async () => {
  await openMomentEditor();
  await tap('Add people');

  await goBack();

  expect(queryHeading('Who was there?')).toBeNull();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});
