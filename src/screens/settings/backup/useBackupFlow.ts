import {useRef, useState} from 'react';
import type {SessionRecord} from '../../../domain/session';
import type {ProgressListener} from '../../../services/storage/types';
import {
  exportBackup,
  importBackup,
  pickBackup,
  type BackupResult,
} from '../../../store/backupThunks';
import {useAppDispatch} from '../../../store/hooks';

const PICKER_THUNKS = {export: exportBackup, read: pickBackup};

type PickerTask = keyof typeof PICKER_THUNKS;
type BackupTask = PickerTask | 'merge';

export type BackupStep =
  BackupResult | {kind: 'progress'; task: BackupTask; fraction: number};

interface BackupFlow {
  readonly step: BackupStep | null;
  /** Defers `task` until `startDeferredTask`: iOS cannot present a picker during a modal transition. */
  openDialog(task: PickerTask): void;
  startDeferredTask(): void;
  runPickerTask(task: PickerTask): void;
  importRecords(records: readonly SessionRecord[]): void;
  closeDialog(): void;
}

export function useBackupFlow(): BackupFlow {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<BackupStep | null>(null);
  const deferredTaskRef = useRef<PickerTask | null>(null);

  function startProgress(task: BackupTask): ProgressListener {
    const setProgress: ProgressListener = fraction =>
      setStep({kind: 'progress', task, fraction});
    setProgress(0);
    return setProgress;
  }

  function runPickerTask(task: PickerTask): void {
    dispatch(PICKER_THUNKS[task](startProgress(task))).then(setStep);
  }

  return {
    step,
    openDialog(task) {
      deferredTaskRef.current = task;
      startProgress(task);
    },
    startDeferredTask() {
      const task = deferredTaskRef.current;
      deferredTaskRef.current = null;
      if (task) {
        runPickerTask(task);
      }
    },
    runPickerTask,
    importRecords(records) {
      dispatch(importBackup(records, startProgress('merge'))).then(setStep);
    },
    closeDialog: () => setStep(null),
  };
}
