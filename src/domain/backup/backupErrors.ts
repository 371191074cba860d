export class InvalidBackupError extends Error {
  /** @param reason One sentence that the app shows to the user. */
  constructor(readonly reason: string) {
    super(`Invalid backup: ${reason}`);
  }
}

export class NewerBackupError extends Error {
  constructor(schemaVersion: number) {
    super(`The backup's schemaVersion ${schemaVersion} is newer than the supported version`);
  }
}

export class InsufficientStorageError extends Error {
  constructor(
    readonly requiredByteCount: number,
    readonly availableByteCount: number,
  ) {
    super(
      `requiredByteCount ${requiredByteCount} exceeds availableByteCount ${availableByteCount}`,
    );
  }
}
