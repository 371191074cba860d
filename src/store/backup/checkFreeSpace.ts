import { InsufficientStorageError } from '../../domain/backup/backupErrors';
import type { Store } from '../store';

/** Stays free, so that the app can still save changes. */
const RESERVED_BYTE_COUNT = 10_000_000;

export async function checkFreeSpace({ services }: Store, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const availableByteCount = await services.fileStorage.getAvailableByteCount();
  if (requiredByteCount > availableByteCount) {
    throw new InsufficientStorageError(requiredByteCount, availableByteCount);
  }
}
