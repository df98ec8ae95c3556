import type { ReactElement } from 'react';

import { Hero } from '../../../components/Hero';
import { selectNotices } from '../../../data/queue/selectors';
import { useAppSelector } from '../../../hooks/useStore';

/** Replaces an open asset that is no longer in the cache. */
export function DeletedAssetMessage({ assetId }: { assetId: string }): ReactElement {
  const notice = useAppSelector(state =>
    selectNotices(state).find(({ subjectKey }) => subjectKey === assetId),
  );
  const isFirstSyncPending = useAppSelector(state => state.cache.since === 0);
  return isFirstSyncPending ? (
    <Hero
      title="This asset hasn’t been downloaded yet"
      message="It appears here when it arrives."
    />
  ) : (
    <Hero
      tile={{ icon: 'delete', tint: 'slate' }}
      title="This asset isn’t in the fleet"
      message={
        notice ? `${notice.title}. ${notice.reason}` : 'It was deleted, or adding it was discarded.'
      }
    />
  );
}
