import {
  type Asset,
  getMoveId,
  getReferencedAssetIds,
  isMoveChange,
  type ModuleId,
  normalizeFacilityName,
} from '@towboard/domain';

import type { QueuedChange } from './types';

// A change provides a key when it creates a record (the key is its id), frees a number, an MMSI or
// a name, records or voids a move, or withdraws a module request. A later change that requires the
// key must not be sent before it.

export function getIdentifierKeys({
  number,
  mmsi,
}: Partial<Pick<Asset, 'number' | 'mmsi'>>): string[] {
  return [...(number ? [`number:${number}`] : []), ...(mmsi ? [`mmsi:${mmsi}`] : [])];
}

export function getFacilityNameKeys({ name }: { name?: string }): string[] {
  return name ? [`facility:${normalizeFacilityName(name)}`] : [];
}

export function getModuleKey(moduleId: ModuleId): string {
  return `module:${moduleId}`;
}

export function getProvidedKeys(change: QueuedChange): string[] {
  if (isMoveChange(change)) return [`move:${getMoveId(change)}`];
  return change.entity === 'move' ? [`void:${change.payload.id}`] : (change.providedKeys ?? []);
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
    case 'placement':
      return [
        ...getReferencedAssetIds(change),
        ...(change.replacedMoveId ? [`void:${change.replacedMoveId}`] : []),
      ];
    case 'move':
      return [`move:${change.payload.id}`];
    case 'facility':
      return [
        change.payload.id,
        ...(change.op === 'delete' ? [] : getFacilityNameKeys(change.payload)),
      ];
    case 'module_interest':
      return [getModuleKey(change.payload.module)];
    case 'workspace':
    case 'feedback':
      return [];
  }
}
