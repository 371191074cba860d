import { buildPerson } from '../../fixtures/records';
import { renderApp } from '../../support/renderApp';
import { listButtonNames } from '../../support/screenQueries';
import { tap } from '../../support/userActions';

function renderFollowUp(dueDate: string) {
  const followUps = [{ id: 'follow-up', text: 'Ask about the move', dueDate }];
  return renderApp({ people: [buildPerson({ followUps })] });
}

test.each([
  ['2027-01-09', ['Mara Test, Ask about the move · due 2 days ago']],
  ['2027-01-11', ['Mara Test, Ask about the move']],
  ['2027-01-12', []],
])('a follow-up due on %s gives the rows %j on 11 January', async (dueDate, expectedNames) => {
  await renderFollowUp(dueDate);
  expect(listButtonNames(/^Mara Test/)).toEqual(expectedNames);
});

test('Done removes the follow-up', async () => {
  await renderFollowUp('2027-01-11');
  await tap('Done: Ask about the move');
  expect(listButtonNames(/^Mara Test/)).toEqual([]);
});

test('Undo restores a completed follow-up', async () => {
  await renderFollowUp('2027-01-11');
  await tap('Done: Ask about the move', 'Undo');
  expect(listButtonNames(/^Mara Test/)).toEqual(['Mara Test, Ask about the move']);
});
