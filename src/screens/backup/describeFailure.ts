import type { Failure } from '../../components/tasks/FailureStep';
import {
  InsufficientStorageError,
  InvalidBackupError,
  NewerBackupError,
} from '../../domain/backup/backupErrors';
import { formatByteCount } from '../../domain/backup/formatByteCount';

export function describeExportFailure(error: unknown): Failure {
  if (error instanceof InsufficientStorageError) return describeInsufficientStorage(error);
  if (error instanceof InvalidBackupError) {
    return { title: 'The backup didn’t pass its check', message: error.reason };
  }
  return {
    title: 'Could not create the backup',
    message: 'Storage may be full. Free up some space, then try again.',
  };
}

export function describeImportFailure(error: unknown): Failure {
  if (error instanceof InsufficientStorageError) return describeInsufficientStorage(error);
  if (error instanceof InvalidBackupError) {
    return { title: 'This file is not a valid backup', message: error.reason };
  }
  if (error instanceof NewerBackupError) {
    return {
      title: 'This backup needs a newer Keeper',
      message: 'A later version made it. Update the app, then import it again.',
    };
  }
  return {
    title: 'Could not import the backup',
    message: 'The file may be unavailable, or storage may be full. Check both, then try again.',
  };
}

function describeInsufficientStorage(error: InsufficientStorageError): Failure {
  const missingSize = formatByteCount(error.requiredByteCount - error.availableByteCount);
  return {
    title: 'Not enough free space',
    message: `Free up at least ${missingSize} on this phone, then try again.`,
  };
}
