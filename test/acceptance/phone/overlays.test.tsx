import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, TextInput, type TextInputInstance } from 'react-native';

import { TITLE_FOCUS_DELAY_MS } from '../../../src/components/overlays/OverlayTitle';
import { MOTION_DURATION_MS } from '../../../src/theme/metrics';
import { advanceTime } from '../../support/renderApp';
import { fillField } from '../../support/userActions';
import { openMomentEditor, openProfileMenu } from './phoneSteps';

let focusedInputSpy: jest.SpyInstance | undefined;

beforeEach(() => jest.clearAllMocks());
afterEach(() => focusedInputSpy?.mockRestore());

/** Reports a focused field that is 100 points tall, `top` points below the top of the content. */
function simulateFocusedField(top: number) {
  const field: Partial<TextInputInstance> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, 100),
  };
  focusedInputSpy = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(field as TextInputInstance);
}

function resizeSheet(height: number) {
  let element = screen.getByLabelText('Title');
  while (element.type !== 'RCTScrollView' && element.parent) element = element.parent;
  return fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

test('a sheet that opens from a menu keeps its text when the menu has finished closing', async () => {
  await openMomentEditor();
  await fillField('Title', 'Picnic');

  await advanceTime(MOTION_DURATION_MS);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
});

test('a sheet that the keyboard shortens scrolls to the focused field', async () => {
  await openMomentEditor();
  simulateFocusedField(400);

  await resizeSheet(360);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 156, animated: false });
});

test('a sheet with room for the focused field does not scroll', async () => {
  await openMomentEditor();
  simulateFocusedField(100);
  jest.clearAllMocks();

  await resizeSheet(360);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('opening a sheet moves the screen reader focus', async () => {
  await openProfileMenu();
  await advanceTime(TITLE_FOCUS_DELAY_MS);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

test('a focused text field keeps the screen reader focus', async () => {
  await openMomentEditor();
  simulateFocusedField(0);
  await advanceTime(TITLE_FOCUS_DELAY_MS);
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
