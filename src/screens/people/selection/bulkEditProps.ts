export interface BulkEditProps {
  personIds: readonly string[];
  /** Called once the edit is applied. */
  onDone: () => void;
}
