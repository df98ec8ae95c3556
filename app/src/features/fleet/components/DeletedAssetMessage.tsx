import type { ReactElement } from 'react';

import { Hero } from '../../../components/Hero';
import { useAppSelector } from '../../../hooks/useStore';

/** Replaces an open asset that is no longer in the cache. */
export function DeletedAssetMessage(): ReactElement {
  const isFirstSyncPending = useAppSelector(state => state.cache.since === 0);
  return isFirstSyncPending ? (
    <Hero
      title="This asset hasn’t been downloaded yet"
      message="It appears here when it arrives."
    />
  ) : (
    <Hero
      tile={{ icon: 'delete', tint: 'slate' }}
      title="This asset was deleted"
      message="An admin removed it from the fleet."
    />
  );
}
