import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectIsOffline } from '../../../data/sync/selectors';
import { clearCacheAndDownload } from '../../../data/sync/thunks';
import { formatByteCount, formatQuantity } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

export function CacheGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const byteCount = useAppSelector(state => state.sync.savedCache.byteCount);
  const assetCount = useAppSelector(state => state.cache.tables.assets.size);
  const isOffline = useAppSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence = isOffline
    ? 'You’re offline, so the map will be empty until the signal is back.'
    : 'The fleet will be downloaded again.';

  return (
    <>
      <ListGroup header="On this phone">
        <ListRow
          tile={{ icon: 'database', tint: 'slate' }}
          label="Offline cache"
          detail={formatQuantity(assetCount, 'asset')}
          value={formatByteCount(byteCount)}
        />
        <ListRow
          label="Clear and download again"
          labelVariant="strong"
          labelColor="primary"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Clear the offline cache?"
          message={`${consequence} Your unsent changes are kept.`}
          confirmLabel="Clear"
          isDestructive
          // The dialog closes at once, because the download has its own overlay.
          onConfirm={() => void dispatch(clearCacheAndDownload())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
