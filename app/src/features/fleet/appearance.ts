import type { AssetType, MoveType } from '@towboard/domain';

import type { Tile } from '../../components/IconTile';
import type { StatusStyle } from '../../components/StatusLabel';
import type { PositionStatus } from '../../data/fleet/selectors';

export const ASSET_TILES: Record<AssetType, Tile> = {
  vessel: { icon: 'ferry', tint: 'navy' },
  barge: { icon: 'tray-full', tint: 'teal' },
};

export const FACILITY_TILE: Tile = { icon: 'anchor', tint: 'indigo' };

export const STATUS_STYLES: Record<PositionStatus, StatusStyle> = {
  fresh: { label: 'Fresh', icon: 'check-bold', color: 'fresh' },
  stale: { label: 'Stale', icon: 'clock-outline', color: 'stale' },
  lost: { label: 'Lost', icon: 'exclamation-thick', color: 'lost' },
  lastKnown: { label: 'Last known', icon: 'anchor', color: 'primary' },
  unknown: { label: 'No position', icon: 'map-marker-off-outline', color: 'unknown' },
};

export const UNSENT_STYLE: StatusStyle = {
  label: 'Not sent yet',
  icon: 'cloud-upload-outline',
  color: 'primary',
};

export const MOVE_TILES: Record<MoveType, Tile> = {
  assignment: { icon: 'link-variant', tint: 'blue' },
  release: { icon: 'anchor', tint: 'slate' },
  placement: { icon: 'map-marker-check', tint: 'purple' },
};
