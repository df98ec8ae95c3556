import { useRef, useState } from 'react';

import { describeError } from '../data/errorMessages';

interface Task {
  isRunning: boolean;
  errorMessage: string | null;
  /** Does nothing while an earlier call runs, so a double tap or a repeated Enter acts once. */
  runTask: (action: () => Promise<unknown>) => void;
}

export function useTask(): Task {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runTask };
}
