import { type Asset, getReferencedAssetIds, type ModuleId } from '@towboard/domain';

import type { QueuedChange } from './types';

// A change provides a key when it creates an asset (the key is its id), frees a number or an MMSI,
// or withdraws a module request. A later change that requires the key must not overtake it.

export function getIdentifierKeys({
  number,
  mmsi,
}: Partial<Pick<Asset, 'number' | 'mmsi'>>): string[] {
  return [...(number ? [`number:${number}`] : []), ...(mmsi ? [`mmsi:${mmsi}`] : [])];
}

export function getModuleKey(moduleId: ModuleId): string {
  return `module:${moduleId}`;
}

export function getRequiredKeys(change: QueuedChange): string[] {
  switch (change.entity) {
    case 'asset':
      return [
        change.payload.id,
        ...(change.op === 'delete' ? [] : getIdentifierKeys(change.payload)),
      ];
    case 'tow_assignment':
    case 'tow_release':
      return getReferencedAssetIds(change);
    case 'module_interest':
      return [getModuleKey(change.payload.module)];
    case 'workspace':
    case 'feedback':
      return [];
  }
}
