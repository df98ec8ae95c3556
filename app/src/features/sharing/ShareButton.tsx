import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { describeError } from '../../data/errorMessages';
import type { FleetEntry } from '../../data/fleet/entries';
import { toastShown } from '../../data/overlays/slice';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { shareReport } from './report';

export function ShareButton({
  title,
  entries,
}: {
  title: string;
  entries: readonly FleetEntry[];
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  if (entries.length === 0) return null;

  function shareEntries(): Promise<unknown> {
    return dispatch(shareReport(title, entries)).catch((error: unknown) =>
      dispatch(toastShown({ message: describeError(error) })),
    );
  }

  return <IconButton icon="share-variant" label="Share" onPress={() => runTask(shareEntries)} />;
}
