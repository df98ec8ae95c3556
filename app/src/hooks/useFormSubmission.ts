import { useRef, useState } from 'react';

import { useTask } from './useTask';

export interface FormSubmission {
  /** Whether the user has tried to submit, after which a form shows all of its errors. */
  wasAttempted: boolean;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  submitForm: () => void;
}

/** Saves `validValues` at most once. They are null or undefined while the form is invalid. */
export function useFormSubmission<Values>(
  validValues: Values | null | undefined,
  saveValues: (values: Values) => Promise<unknown>,
): FormSubmission {
  const { isRunning, errorMessage, runTask } = useTask();
  const [wasAttempted, setWasAttempted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  // A second tap can arrive between the end of the save and the next render.
  const isSavedRef = useRef(false);

  function submitForm(): void {
    setWasAttempted(true);
    if (!validValues || isSavedRef.current) return;
    runTask(async () => {
      await saveValues(validValues);
      isSavedRef.current = true;
      setIsSaved(true);
    });
  }

  return { wasAttempted, isSaving: isRunning, isSaved, errorMessage, submitForm };
}
