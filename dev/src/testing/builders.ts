import { v7 as generateUuid } from 'uuid';

import {
  type AssetChange,
  type AssetEdit,
  type Change,
  type Coordinate,
  DEFAULT_RADIUS_MILES,
  type FacilityChange,
  getMoveId,
  type MileMarker,
  MINUTE_MS,
  type MoveChange,
  type Position,
  type Timestamp,
  toTimestamp,
} from '@towboard/domain';

export type AssetPayload = AssetChange<'create'>['payload'];
export type FacilityPayload = FacilityChange<'create'>['payload'];
export type JsonReport = Omit<Position, 'asset_id'>;

type Identified = { id: string };

let sequenceNumber = 0;

export function getTimeAgo(minutes: number): Timestamp {
  return toTimestamp(Date.now() - minutes * MINUTE_MS);
}

export function buildBarge(fields: Partial<AssetPayload> = {}): AssetPayload {
  sequenceNumber += 1;
  return { id: generateUuid(), type: 'barge', number: `BARGE-${sequenceNumber}`, ...fields };
}

export function buildVessel(fields: Partial<AssetPayload> = {}): AssetPayload {
  sequenceNumber += 1;
  return {
    id: generateUuid(),
    type: 'vessel',
    number: `VESSEL-${sequenceNumber}`,
    mmsi: String(368_000_000 + sequenceNumber),
    ...fields,
  };
}

/** Barges numbered B-1, B-2 and so on. */
export function buildBarges(count: number): AssetPayload[] {
  return Array.from({ length: count }, (_, index) => buildBarge({ number: `B-${index + 1}` }));
}

function buildEnvelope(createdAt = getTimeAgo(0)): Pick<Change, 'id' | 'created_at'> {
  return { id: generateUuid(), created_at: createdAt };
}

export function buildAssetCreate(payload: AssetPayload, createdAt?: Timestamp): Change {
  return { ...buildEnvelope(createdAt), entity: 'asset', op: 'create', payload };
}

export function buildAssetUpdate(
  { id }: Identified,
  edit: AssetEdit,
  createdAt?: Timestamp,
): Change {
  return { ...buildEnvelope(createdAt), entity: 'asset', op: 'update', payload: { id, ...edit } };
}

export function buildAssetDelete({ id }: Identified, createdAt?: Timestamp): Change {
  return { ...buildEnvelope(createdAt), entity: 'asset', op: 'delete', payload: { id } };
}

export function buildAssignment(
  barge: Identified,
  vessel: Identified,
  createdAt?: Timestamp,
  id = generateUuid(),
): MoveChange {
  return {
    ...buildEnvelope(createdAt),
    entity: 'tow_assignment',
    op: 'create',
    payload: { id, barge_id: barge.id, vessel_id: vessel.id },
  };
}

export function buildRelease(
  barge: Identified,
  vessel: Identified,
  createdAt?: Timestamp,
): MoveChange {
  return {
    ...buildEnvelope(createdAt),
    entity: 'tow_release',
    op: 'create',
    payload: { barge_id: barge.id, vessel_id: vessel.id },
  };
}

export function buildPlacement(
  barge: Identified,
  coordinate: Coordinate,
  createdAt?: Timestamp,
): MoveChange {
  return {
    ...buildEnvelope(createdAt),
    entity: 'placement',
    op: 'create',
    payload: { barge_id: barge.id, ...coordinate },
  };
}

export function buildVoid(change: MoveChange, createdAt?: Timestamp): Change {
  return {
    ...buildEnvelope(createdAt),
    entity: 'move',
    op: 'delete',
    payload: { id: getMoveId(change) },
  };
}

/** At the default coordinate of `buildReport`. */
export function buildFacility(fields: Partial<FacilityPayload> = {}): FacilityPayload {
  sequenceNumber += 1;
  return {
    id: generateUuid(),
    name: `Fleet ${sequenceNumber}`,
    lat: 35,
    lon: -90,
    radius_miles: DEFAULT_RADIUS_MILES,
    ...fields,
  };
}

export function buildFacilityCreate(payload: FacilityPayload, createdAt?: Timestamp): Change {
  return { ...buildEnvelope(createdAt), entity: 'facility', op: 'create', payload };
}

export function buildFacilityUpdate(
  { id }: Identified,
  edit: Partial<FacilityPayload>,
  createdAt?: Timestamp,
): Change {
  return {
    ...buildEnvelope(createdAt),
    entity: 'facility',
    op: 'update',
    payload: { ...edit, id },
  };
}

export function buildFacilityDelete({ id }: Identified, createdAt?: Timestamp): Change {
  return { ...buildEnvelope(createdAt), entity: 'facility', op: 'delete', payload: { id } };
}

export function buildThresholdUpdate(staleMinutes: number, createdAt?: Timestamp): Change {
  return {
    ...buildEnvelope(createdAt),
    entity: 'workspace',
    op: 'update',
    payload: { stale_minutes: staleMinutes },
  };
}

export function buildReport(
  vessel: Pick<AssetPayload, 'mmsi'>,
  fields: Partial<JsonReport> = {},
): JsonReport {
  return {
    mmsi: vessel.mmsi ?? '',
    lat: 35,
    lon: -90,
    sog_knots: 6,
    cog_deg: 88,
    heading_deg: 90,
    reported_at: getTimeAgo(1),
    ...fields,
  };
}

/** LMR 100 to 140, due north at 0.01° a mile. The default of `buildReport` is at mile 120. */
export function buildMileMarkers(fields: Partial<MileMarker> = {}): MileMarker[] {
  return Array.from({ length: 41 }, (_, index) => ({
    river_name: 'MISSISSIPPI-LO',
    mile: 100 + index,
    lat: 34.8 + index / 100,
    lon: -90,
    ...fields,
  }));
}
