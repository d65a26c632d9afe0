import type { DateOrder } from '@fernday/core/import';
import { useRef, useState } from 'react';

import { loadParsers } from '@/deferred/load-parsers';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showToast } from '@/lib/feedback/toast';
import { formatCount } from '@/lib/format/quantities';
import { announceMessage } from '@/lib/platform/announce';
import { getDeviceLocale } from '@/lib/platform/locale';
import { pickDocument } from '@/lib/platform/pick-document';
import { useSettings } from '@/lib/settings/settings';

import { importTasks } from './import-tasks';
import { assertNotAborted, createPause } from './pause';
import { type ImportFile, type ImportPreview, previewImport } from './preview';

/** `dateOrder` is the user's answer to `preview.ambiguousDate`. */
export type PreviewState = {
  step: 'preview';
  file: ImportFile;
  preview: ImportPreview;
  dateOrder?: DateOrder;
};

type FlowState =
  | { step: 'start'; refusal?: string }
  | { step: 'reading'; fileName: string }
  | PreviewState
  | { step: 'writing'; taskCount: number; fraction: number }
  | { step: 'done'; taskCount: number };

export type ImportFlow = {
  state: FlowState;
  chooseFile(): Promise<void>;
  readFile(file: ImportFile, dateOrder?: DateOrder): Promise<void>;
  confirmImport(previewState: PreviewState): Promise<void>;
  /** Stops the reading or writing that is in progress. */
  abortWork(): void;
  resetFlow(): void;
};

const READ_FAILED_MESSAGE =
  'The file could not be opened. If it is in cloud storage, download it to this device, then try again.';
const WRITE_FAILED_MESSAGE =
  'Nothing was imported. Check that this device has free space, then try again.';

export function useImportFlow(): ImportFlow {
  const database = useDatabase();
  const [state, setState] = useState<FlowState>({ step: 'start' });
  const controllerRef = useRef<AbortController>(null);

  function createSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  function resetFlow(): void {
    setState({ step: 'start' });
  }

  function showRefusal(refusal: string): void {
    setState({ step: 'start', refusal });
    announceMessage(refusal);
  }

  async function readFile(file: ImportFile, dateOrder?: DateOrder): Promise<void> {
    const signal = createSignal();
    setState({ step: 'reading', fileName: file.name });
    const options = { locale: getDeviceLocale(), dateOrder };
    const outcome = await previewImport(database, file, options, createPause(signal)).catch(() => ({
      refusal: READ_FAILED_MESSAGE,
    }));
    if (signal.aborted) return resetFlow();
    if ('refusal' in outcome) return showRefusal(outcome.refusal);

    setState({ step: 'preview', file, preview: outcome.preview, dateOrder });
    announceMessage(`${formatCount(outcome.preview.newTasks.length, 'task')} to import`);
  }

  async function chooseFile(): Promise<void> {
    try {
      // The parsers load while the picker is open.
      const [file] = await Promise.all([pickDocument(), loadParsers()]);
      if (file) await readFile(file);
    } catch {
      showRefusal(READ_FAILED_MESSAGE);
    }
  }

  async function confirmImport(previewState: PreviewState): Promise<void> {
    const signal = createSignal();
    const { fileName, newTasks } = previewState.preview;
    function onProgress(fraction: number): void {
      assertNotAborted(signal);
      setState({ step: 'writing', taskCount: newTasks.length, fraction });
    }

    onProgress(0);
    try {
      const { value: taskCount } = await database.write((transaction) =>
        importTasks(transaction, {
          fileName,
          newTasks,
          settings: useSettings.getState(),
          onProgress,
        }),
      );
      setState({ step: 'done', taskCount });
      announceMessage(`${formatCount(taskCount, 'task')} imported`);
    } catch {
      setState(previewState);
      if (signal.aborted) showToast({ message: 'Import cancelled. Nothing was added.' });
      else showToast({ message: WRITE_FAILED_MESSAGE, isError: true });
    }
  }

  return {
    state,
    chooseFile,
    readFile,
    confirmImport,
    abortWork: () => controllerRef.current?.abort(),
    resetFlow,
  };
}
