import {
  buildAssetCreate,
  buildAssignment,
  buildBarge,
  buildPlacement,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { applyQueueToAssets } from '../../src/data/fleet/applyQueue';
import { applyQueuedMoves, listQueuedMoves } from '../../src/data/fleet/queuedMoves';

it('does not overwrite a pulled asset with its queued create', () => {
  const barge = buildBarge({ name: 'Original' });
  const pulledAssets = new Map([[barge.id, { ...barge, name: 'Renamed' }]]);

  const assets = applyQueueToAssets(pulledAssets, [buildAssetCreate(barge)]);

  expect(assets.get(barge.id).name).toBe('Renamed');
});

it('does not duplicate a queued assignment that a pull has delivered', () => {
  const barge = buildBarge();
  const change = buildAssignment(barge, buildVessel());
  const assignment = { ...change.payload, assigned_at: change.created_at, assigned_by: 'user' };
  const cached = {
    assignments: new Map([[barge.id, [assignment]]]),
    lastKnownPositions: new Map(),
  };
  const moves = listQueuedMoves([change], 'user');

  const { assignments } = applyQueuedMoves(cached, moves, new Map(), () => []);

  expect(assignments.get(barge.id)).toMatchObject([assignment]);
});

describe('a queued move', () => {
  const barge = buildBarge();
  const EMPTY_TABLES = { assignments: new Map(), lastKnownPositions: new Map() };

  function applyMove(tables, change) {
    return applyQueuedMoves(tables, listQueuedMoves([change], 'user'), new Map(), () => []);
  }

  it.each([
    ['assignment', buildAssignment(barge, buildVessel(), getTimeAgo(10))],
    ['placement', buildPlacement(barge, { lat: 30, lon: -91 }, getTimeAgo(10))],
  ])('is skipped when it is older than the cached %s', (_type, cachedChange) => {
    const cached = applyMove(EMPTY_TABLES, cachedChange);

    const tables = applyMove(cached, buildAssignment(barge, buildVessel(), getTimeAgo(20)));

    expect(tables).toEqual(cached);
  });
});
