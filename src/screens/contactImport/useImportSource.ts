import { useRef, useState } from 'react';

import { useCancellableTask } from '../../components/tasks/useCancellableTask';
import {
  formatFileTooLargeMessage,
  MAX_CONTACT_FILE_BYTE_COUNT,
} from '../../domain/contactImport/contactFileLimits';
import type { CsvChoices, DateOrder } from '../../domain/contactImport/contactFileResult';
import type { CsvMapping } from '../../domain/contactImport/csvColumn';
import type { TaskOptions } from '../../domain/tasks/taskRunner';
import { previewContactFile } from '../../store/contactImport/previewContactFile';
import { previewDeviceContacts } from '../../store/contactImport/previewDeviceContacts';
import { useStore } from '../../store/storeContext';
import type { ImportStep } from './importStep';
import { usePickedFile } from './usePickedFile';

const REFUSAL_TITLE = 'This file can’t be imported';

const FILE_ERROR_STEP: ImportStep = {
  name: 'fileFailed',
  failure: {
    title: 'Could not open the file',
    message: 'If it’s in cloud storage, download it to this phone first. Then try again.',
  },
};

const DEVICE_ERROR_STEP: ImportStep = {
  name: 'deviceFailed',
  failure: {
    title: 'Could not read your contacts',
    message: 'The phone didn’t hand them over. Try again, or import them from a file.',
  },
};

interface ImportSourceFlow {
  step: ImportStep;
  fraction: number;
  readDeviceContacts(): void;
  shareMoreContacts(): void;
  chooseFile(): void;
  applyMapping(mapping: CsvMapping): void;
  answerDateOrder(columnIndex: number, dateOrder: DateOrder): void;
  /** Cancels any reading, deletes the picked file's copy and returns to the choice of source. */
  restart(): void;
}

/** Runs the steps from choosing a source to its preview. None of them changes any data. */
export function useImportSource(): ImportSourceFlow {
  const store = useStore();
  const { deviceContacts, filePicker } = store.services;
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const { fraction, startTask, cancelTask } = useCancellableTask();
  const pickedFile = usePickedFile();
  const csvChoicesRef = useRef<CsvChoices>({});

  function runTask(
    task: (options: TaskOptions) => Promise<ImportStep>,
    errorStep: ImportStep,
  ): void {
    cancelTask();
    const options = startTask();
    void task(options)
      .catch(() => errorStep)
      .then((nextStep) => {
        if (!options.signal?.aborted) setStep(nextStep);
      });
  }

  async function readDevice(options: TaskOptions): Promise<ImportStep> {
    setStep({ name: 'waiting' });
    const access = await deviceContacts.requestAccess();
    if (access === 'denied') return { name: 'accessDenied' };
    setStep({ name: 'reading' });
    const preview = await previewDeviceContacts(store, options);
    const source = { title: 'your contacts', columns: null, isAccessLimited: access === 'limited' };
    return { name: 'preview', source, preview };
  }

  async function pickFile(options: TaskOptions): Promise<ImportStep> {
    setStep({ name: 'waiting' });
    const result = await filePicker.pickFile(MAX_CONTACT_FILE_BYTE_COUNT);
    if (result.status === 'cancelled') return { name: 'source' };
    if (result.status === 'tooLarge') return createRefusalStep(formatFileTooLargeMessage());
    pickedFile.setFile(result);
    // The screen can unmount while the picker copies the file.
    if (options.signal?.aborted) pickedFile.setFile(null);
    return readFile({}, options);
  }

  async function readFile(choices: CsvChoices, options: TaskOptions): Promise<ImportStep> {
    const file = pickedFile.getFile();
    if (!file) return { name: 'source' };
    csvChoicesRef.current = choices;
    setStep({ name: 'reading' });
    const result = await previewContactFile(store, file, choices, options);
    switch (result.status) {
      case 'refused':
        return createRefusalStep(result.message);
      case 'needsNameColumn':
        return { name: 'columns', columns: result.columns, message: result.message };
      case 'needsDateOrder':
        return { name: 'dateOrder', question: result.question };
      case 'read': {
        const source = { title: file.displayName, columns: result.columns, isAccessLimited: false };
        return { name: 'preview', source, preview: result.preview };
      }
    }
  }

  return {
    step,
    fraction,
    readDeviceContacts: () => runTask(readDevice, DEVICE_ERROR_STEP),
    shareMoreContacts: () =>
      runTask(async (options) => {
        await deviceContacts.presentAccessPicker();
        return readDevice(options);
      }, DEVICE_ERROR_STEP),
    chooseFile: () => runTask(pickFile, FILE_ERROR_STEP),
    applyMapping: (mapping) =>
      runTask((options) => readFile({ mapping }, options), FILE_ERROR_STEP),
    answerDateOrder(columnIndex, dateOrder) {
      const { mapping, dateOrderByColumnIndex: answers } = csvChoicesRef.current;
      const choices = { mapping, dateOrderByColumnIndex: { ...answers, [columnIndex]: dateOrder } };
      runTask((options) => readFile(choices, options), FILE_ERROR_STEP);
    },
    restart() {
      cancelTask();
      pickedFile.setFile(null);
      setStep({ name: 'source' });
    },
  };
}

function createRefusalStep(message: string): ImportStep {
  return { name: 'fileFailed', failure: { title: REFUSAL_TITLE, message } };
}
