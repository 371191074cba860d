const MEGABYTE = 1_000_000;

/** An import refuses a file beyond any of these limits. */
export const BACKUP_LIMITS = {
  fileByteCount: 2000 * MEGABYTE,
  /** Everything except photos. It is held in memory during an import. */
  textByteCount: 200 * MEGABYTE,
  /** One record, including its photo. */
  recordByteCount: 10 * MEGABYTE,
  /** A backup of schema version 1 has five levels. */
  nestingDepth: 16,
  recordCounts: { people: 50_000, moments: 500_000, circles: 5000, trips: 10_000 },
} as const;
