import { type Asset, buildAsset } from '@towboard/domain';

import type { QueuedChange } from '../queue/types';

// Screens show the cache with the queue applied on top. A pull can deliver a change's effect while
// the change is still queued, so applying it a second time must alter nothing.

export function applyQueueToAssets(
  cachedAssets: ReadonlyMap<string, Asset>,
  changes: readonly QueuedChange[],
): ReadonlyMap<string, Asset> {
  const assets = new Map(cachedAssets);
  for (const change of changes) {
    if (change.entity !== 'asset') continue;
    const { id } = change.payload;
    const asset = assets.get(id);
    if (change.op === 'delete') assets.delete(id);
    if (change.op === 'create' && !asset) {
      assets.set(id, buildAsset(change.payload, change.created_at));
    }
    if (change.op === 'update' && asset) assets.set(id, { ...asset, ...change.payload });
  }
  return assets;
}
