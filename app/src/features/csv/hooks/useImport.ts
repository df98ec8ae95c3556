import { useMemo, useState } from 'react';

import { type FormSubmission, useFormSubmission } from '../../../hooks/useFormSubmission';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { applyImport } from '../applyImport';
import {
  countImportActions,
  DEFAULT_CHOICES,
  type ImportActions,
  listImportActions,
  selectImportError,
} from '../plan/importActions';
import { getDefaultOptions, planImport } from '../plan/importPlan';
import type { ImportChoices, ImportOptions, ImportPlan } from '../plan/types';
import { readSheet, type Sheet } from '../sheet/readSheet';

interface ImportPreviewState {
  fileName: string;
  sheet: Sheet;
  options: ImportOptions;
  plan: ImportPlan;
}

export interface ImportProgress {
  label: string;
  percent: number;
}

interface FleetImport {
  preview: ImportPreviewState | null;
  choices: ImportChoices;
  actions: ImportActions | null;
  canImport: boolean;
  /** Null while nothing runs. */
  progress: ImportProgress | null;
  errorMessage: string | null;
  submission: FormSubmission;
  chooseFile: () => void;
  setOptions: (options: ImportOptions) => void;
  setChoices: (choices: ImportChoices) => void;
}

export function useImport(): FleetImport {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [preview, setPreview] = useState<ImportPreviewState | null>(null);
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [percent, setPercent] = useState(0);
  const { isRunning, errorMessage, runTask } = useTask();
  const actions = useMemo(
    () => preview && listImportActions(preview.plan, choices),
    [preview, choices],
  );
  const importError = useAppSelector(state => actions && selectImportError(state, actions));
  const canImport =
    actions !== null && countImportActions(actions) > 0 && !importError && !isRunning;
  const submission = useFormSubmission(canImport ? actions : null, validActions => {
    setPercent(0);
    return dispatch(applyImport(validActions, reportProgress));
  });

  function reportProgress(doneCount: number, totalCount: number): void {
    setPercent(Math.floor((100 * doneCount) / totalCount));
  }

  async function showPlan(fileName: string, sheet: Sheet, options: ImportOptions): Promise<void> {
    const plan = await dispatch(planImport(sheet, options, reportProgress));
    setPreview({ fileName, sheet, options, plan });
    // Other `columns` can hold other rows and make other edits, whereas `isDayFirst` cannot.
    if (options.columns !== preview?.options.columns) setChoices(DEFAULT_CHOICES);
    setPercent(0);
  }

  async function loadFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    setPreview(null);
    const sheet = await readSheet(file);
    await showPlan(file.name, sheet, getDefaultOptions(sheet));
  }

  const label = submission.isSaving ? 'Importing' : 'Reading the file';
  return {
    preview,
    choices,
    actions,
    canImport,
    progress: isRunning || submission.isSaving ? { label, percent } : null,
    errorMessage: errorMessage ?? importError,
    submission,
    chooseFile: () => runTask(loadFile),
    setOptions: options =>
      preview && runTask(() => showPlan(preview.fileName, preview.sheet, options)),
    setChoices,
  };
}
