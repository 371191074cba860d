import { toAppRecords } from '../../../src/domain/data/appData';
import { readStoredState } from '../../../src/store/persistence/readStoredState';
import type { FakeServices } from '../../fakes/fakeServices';
import { advanceTime } from '../../support/renderApp';
import { tap } from '../../support/userActions';

export function createBackup(): Promise<void> {
  return tap('Settings', /^Export backup/, 'Create backup');
}

export function chooseBackup(services: FakeServices, content: string | Uint8Array): Promise<void> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  services.filePicker.nextFile = { name: 'backup.json', bytes };
  return tap('Settings', /^Import backup/, 'Choose a file');
}

/** Returns what a restart would load. */
export async function readStoredRecords({ keyValueStorage }: FakeServices) {
  await advanceTime(1000);
  const { storedState } = await readStoredState(keyValueStorage);
  return toAppRecords(storedState.data);
}
