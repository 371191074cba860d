import { useEffect, useRef, useState } from 'react';

import type { Failure } from '../../components/tasks/FailureStep';
import { useCancellableTask } from '../../components/tasks/useCancellableTask';
import { type BackupContents, countBackupContents } from '../../domain/backup/backupContents';
import type { ImportMode } from '../../domain/backup/importMode';
import { toAppRecords } from '../../domain/data/appData';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { importBackup } from '../../store/backup/importBackup';
import { type BackupPreview, previewImport } from '../../store/backup/previewImport';
import {
  discardStagedBackup,
  pickBackupFile,
  stageBackup,
  type StagedBackup,
} from '../../store/backup/stageBackup';
import { useStore } from '../../store/storeContext';
import { describeImportFailure } from './describeFailure';

type ImportStep =
  | { name: 'intro' | 'picking' | 'reading' | 'importing' }
  | { name: 'preview'; fileName: string; backup: StagedBackup; preview: BackupPreview }
  | { name: 'done'; contents: BackupContents }
  | { name: 'failed'; failure: Failure };

interface BackupImport {
  step: ImportStep;
  fraction: number;
  chooseFile(): Promise<void>;
  applyImport(mode: ImportMode): Promise<void>;
  cancelTask(): void;
}

/** Runs the steps of an import. Unmounting cancels it and deletes the staged photos. */
export function useBackupImport(): BackupImport {
  const store = useStore();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const { fraction, startTask, cancelTask } = useCancellableTask();
  // The backup that has been staged, and not yet imported or discarded.
  const stagedBackupRef = useRef<StagedBackup>(null);

  useEffect(
    () => () => {
      if (stagedBackupRef.current) void discardStagedBackup(store, stagedBackupRef.current);
    },
    [store],
  );

  function takeStagedBackup(): StagedBackup | null {
    const backup = stagedBackupRef.current;
    stagedBackupRef.current = null;
    return backup;
  }

  function showError(error: unknown): void {
    if (error instanceof TaskCancelledError) setStep({ name: 'intro' });
    else setStep({ name: 'failed', failure: describeImportFailure(error) });
  }

  async function chooseFile(): Promise<void> {
    const options = startTask();
    setStep({ name: 'picking' });
    try {
      const pickedFile = await pickBackupFile(store);
      if (!pickedFile) return setStep({ name: 'intro' });
      setStep({ name: 'reading' });
      const backup = await stageBackup(store, pickedFile, options);
      stagedBackupRef.current = backup;
      const preview = await previewImport(store, backup, options);
      setStep({ name: 'preview', fileName: pickedFile.displayName, backup, preview });
    } catch (error) {
      const backup = takeStagedBackup();
      if (backup) await discardStagedBackup(store, backup);
      showError(error);
    }
  }

  async function applyImport(mode: ImportMode): Promise<void> {
    const backup = takeStagedBackup();
    if (!backup) return;
    setStep({ name: 'importing' });
    try {
      await importBackup(store, backup, mode, startTask());
      setStep({ name: 'done', contents: countBackupContents(toAppRecords(store.state.data)) });
    } catch (error) {
      showError(error);
    }
  }

  return { step, fraction, chooseFile, applyImport, cancelTask };
}
