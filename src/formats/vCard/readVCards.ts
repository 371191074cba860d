import type { ImportIssue } from '../../domain/contactImport/importedContact';
import {
  checkContactCount,
  type DraftList,
  FILE_READ_FRACTION,
  listUnsupportedDetailIssues,
  type PositionedDraft,
  type ReadContext,
} from '../contacts/draftList';
import type { TextSource } from '../contacts/textSource';
import { CardSplitter } from './cardSplitter';
import type { Card } from './propertyReaders';
import { readCard } from './readCard';

/** Reads vCard 2.1, 3.0 and 4.0. A group card becomes a circle of its members. */
export async function readVCards(
  source: TextSource,
  { today, runner }: ReadContext,
): Promise<DraftList> {
  const splitter = new CardSplitter();
  const drafts: PositionedDraft[] = [];
  const personCards: Card[] = [];
  const groupCards: Card[] = [];
  const unsupportedDetailNames = new Set<string>();

  let text: string | null;
  do {
    text = await source.read();
    for (const rawCard of text === null ? splitter.end() : splitter.write(text)) {
      const card = readCard(rawCard, today, unsupportedDetailNames);
      (card.isGroup ? groupCards : personCards).push(card);
      const cardCount = personCards.length + groupCards.length;
      checkContactCount(cardCount);
      if (!card.isGroup) drafts.push({ position: `Card ${cardCount}`, draft: card.draft });
      if (runner.isYieldDue()) await runner.yieldNow(source.getProgress() * FILE_READ_FRACTION);
    }
    if (runner.isYieldDue()) await runner.yieldNow(source.getProgress() * FILE_READ_FRACTION);
  } while (text !== null);

  const groupIssues = addGroupsAsCircles(groupCards, personCards);
  return {
    drafts,
    issues: [...groupIssues, ...listUnsupportedDetailIssues(unsupportedDetailNames)],
  };
}

/** Returns an issue for each group that has no name, or no member in the file. */
function addGroupsAsCircles(groupCards: Card[], personCards: Card[]): ImportIssue[] {
  if (groupCards.length === 0) return [];
  const draftsById = new Map(
    personCards.map(({ draft }) => [draft.sourceId?.toLowerCase(), draft]),
  );
  const issues: ImportIssue[] = [];
  for (const { draft: group, memberIds } of groupCards) {
    const members = memberIds.flatMap((id) => draftsById.get(id.toLowerCase()) ?? []);
    if (!group.name) {
      issues.push({ subject: 'A group', reason: 'Skipped: there is no name' });
    } else if (members.length === 0) {
      issues.push({ subject: group.name, reason: 'Skipped: nobody in this group is in the file' });
    } else {
      for (const member of members) member.circleNames.push(group.name);
    }
  }
  return issues;
}
