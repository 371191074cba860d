import type { FakeServices } from '../../fakes/fakeServices';
import { tap } from '../../support/userActions';

export function createBackup(): Promise<void> {
  return tap('Settings', /^Export backup/, 'Create backup');
}

export function chooseBackup(services: FakeServices, content: string | Uint8Array): Promise<void> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  services.filePicker.nextFile = { name: 'backup.json', bytes };
  return tap('Settings', /^Import backup/, 'Choose a file');
}
