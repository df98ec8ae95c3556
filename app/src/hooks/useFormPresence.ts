import { useLayoutEffect } from 'react';

import { formClosed, formOpened } from '../data/overlays/slice';
import { useAppDispatch } from './useStore';

/** Defers toasts and the sync overlay while the component is mounted. */
export function useFormPresence(): void {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => {
    dispatch(formOpened());
    return () => {
      dispatch(formClosed());
    };
  }, [dispatch]);
}
