import { fireEvent, screen } from '@testing-library/react-native';

import { buildPerson } from '../../fixtures/records';
import { advanceTime, renderApp } from '../../support/renderApp';

const people = ['Ada', 'Ben', 'Cleo'].map((name) =>
  buildPerson({ name, lastContactAt: '2026-01-01' }),
);

function listTalkedButtons() {
  return screen.getAllByRole('button', { name: /^Talked today/ });
}

/** Taps the first row's button twice at one position. The next row moves there in between. */
async function tapFirstRowTwice(intervalMs: number) {
  await renderApp({ people });
  for (const waitMs of [intervalMs, 1000]) {
    await fireEvent.press(listTalkedButtons()[0], { nativeEvent: { pageX: 300, pageY: 400 } });
    await advanceTime(waitMs);
  }
}

test('a double tap on "Talked today" logs only the first person', async () => {
  await tapFirstRowTwice(250);

  expect(listTalkedButtons()).toHaveLength(2);
});

test('two deliberate taps at one position log two people', async () => {
  await tapFirstRowTwice(600);

  expect(listTalkedButtons()).toHaveLength(1);
});
