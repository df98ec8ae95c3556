import { type Asset, buildAsset, type Facility, type FacilityChange } from '@towboard/domain';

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

export function applyQueueToFacilities(
  cachedFacilities: ReadonlyMap<string, Facility>,
  changes: readonly FacilityChange[],
): ReadonlyMap<string, Facility> {
  const facilities = new Map(cachedFacilities);
  for (const { op, payload, created_at: createdAt } of changes) {
    const facility = facilities.get(payload.id);
    if (op === 'delete') facilities.delete(payload.id);
    if (op === 'create' && !facility) {
      facilities.set(payload.id, { ...payload, updated_at: createdAt });
    }
    if (op === 'update' && facility) facilities.set(payload.id, { ...facility, ...payload });
  }
  return facilities;
}
