import { useState } from 'react';

/**
 * Finds a screen's group even after a rename changes its key. Pass the new key to the returned
 * function. Earlier keys take precedence, so the screen also follows an Undo.
 */
export function useRenameableGroup<Group extends { key: string }>(
  groups: readonly Group[],
  initialKey: string,
): [group: Group | undefined, addKey: (key: string) => void] {
  const [laterKeys, setLaterKeys] = useState<string[]>([]);
  const [group] = [initialKey, ...laterKeys].flatMap((key) =>
    groups.filter((candidate) => candidate.key === key),
  );
  return [group, (key) => setLaterKeys([...laterKeys, key])];
}
