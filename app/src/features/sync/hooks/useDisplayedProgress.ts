import { useEffect, useState } from 'react';

import { progressDismissed, type SyncProgress } from '../../../data/sync/slice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

/** A sync of unknown size that ends sooner than this shows nothing. */
const OPEN_DELAY_MS = 1000;

/** How long 100% stays on screen. */
const CLOSE_DELAY_MS = 600;

/** The sync's progress, timed so that the overlay never flashes. Null while it is closed. */
export function useDisplayedProgress(): SyncProgress | null {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(state => state.sync.progress);
  const [isOpen, setIsOpen] = useState(false);
  const isRunning = progress?.isComplete === false;
  const isComplete = progress?.isComplete === true;

  if (!isOpen && isRunning && progress.total) setIsOpen(true);
  if (isOpen && !progress) setIsOpen(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);

  useEffect(() => {
    if (!isComplete) return undefined;
    const timer = setTimeout(() => dispatch(progressDismissed()), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isComplete, dispatch]);

  return isOpen ? progress : null;
}
