import { useLayoutEffect } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { formClosed, formOpened } from './slice';

/** Holds back toasts and the sync overlay while the component is mounted. */
export function useFormPresence(): void {
  const dispatch = useAppDispatch();
  useLayoutEffect(() => {
    dispatch(formOpened());
    return () => {
      dispatch(formClosed());
    };
  }, [dispatch]);
}
