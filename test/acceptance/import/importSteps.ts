import type { FakeServices } from '../../fakes/fakeServices';
import { readContactFixture } from '../../support/contactFiles';
import { tap } from '../../support/userActions';

export function openImport(): Promise<void> {
  return tap('Settings', 'Import contacts');
}

/** Picks a file that holds `content`, or the fixture named `fileName`. */
export function chooseFile(
  services: FakeServices,
  fileName: string,
  content?: string,
): Promise<void> {
  const bytes =
    content === undefined
      ? new Uint8Array(readContactFixture(fileName))
      : new TextEncoder().encode(content);
  services.filePicker.nextFile = { name: fileName, bytes };
  return tap('From a file');
}

/** Imports everyone who is selected in the preview, and leaves the summary. */
export function confirmImport(): Promise<void> {
  return tap(/^Import \d+ (person|people)$/, 'See your people');
}

export async function importFile(
  services: FakeServices,
  fileName: string,
  content?: string,
): Promise<void> {
  await openImport();
  await chooseFile(services, fileName, content);
  await confirmImport();
}
