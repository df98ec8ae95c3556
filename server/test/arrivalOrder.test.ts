import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  buildAssignment,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@towboard/domain';

import { setUpServer } from './support';

const server = setUpServer();
const START_MS = Date.now() - HOUR_MS;
const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 40 };

// Few assets and few distinct times, so that conflicts and ties are common.
const eventArbitrary = fc.record({
  kind: fc.constantFrom('assign', 'release', 'report'),
  bargeIndex: fc.nat(1),
  vesselIndex: fc.nat(2),
  minute: fc.nat(8),
});

const twoOrdersArbitrary = fc
  .array(eventArbitrary, { minLength: 8, maxLength: 20 })
  .map(events => events.map((event, index) => ({ ...event, index })))
  .chain(events =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );

/** Sends each event in its own request to a new workspace, and returns the outcome without ids. */
async function replayEvents(events) {
  const admin = await createAdmin(server.url);
  const barges = await admin.createAssets(buildBarges(2));
  const vessels = await admin.createAssets(
    ['V-0', 'V-1', 'V-2'].map(number => buildVessel({ number })),
  );

  for (const { kind, bargeIndex, vesselIndex, minute, index } of events) {
    const [barge, vessel, time] = [
      barges[bargeIndex],
      vessels[vesselIndex],
      toTimestamp(START_MS + minute * MINUTE_MS),
    ];
    // Ids break ties, so they must have the same sort order in both workspaces.
    const assignmentId = String(index).padStart(8, '0') + randomUUID().slice(8);
    if (kind === 'assign') {
      await admin.applyChanges([buildAssignment(barge, vessel, time, assignmentId)]);
    }
    if (kind === 'release') await admin.applyChanges([buildRelease(barge, vessel, time)]);
    if (kind === 'report') {
      await admin.postReports([
        buildReport(vessel, { lat: minute, lon: vesselIndex, reported_at: time }),
      ]);
    }
  }

  const page = await admin.getPage();
  const numbers = new Map(page.assets.map(asset => [asset.id, asset.number]));
  return {
    assignments: page.tow_assignments.map(({ barge_id, vessel_id, assigned_at, released_at }) => ({
      barge: numbers.get(barge_id),
      vessel: numbers.get(vessel_id),
      assigned_at,
      released_at,
    })),
    positions: Object.fromEntries(
      page.positions.map(({ asset_id, lat, lon }) => [numbers.get(asset_id), { lat, lon }]),
    ),
  };
}

it('gives the same tows and positions for any arrival order', async () => {
  const property = fc.asyncProperty(twoOrdersArbitrary, async orders => {
    const [expected, actual] = await Promise.all(orders.map(replayEvents));

    expect(actual).toEqual(expected);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves a barge at most one open assignment for any arrival order', async () => {
  const property = fc.asyncProperty(twoOrdersArbitrary, async ([, shuffledEvents]) => {
    const { assignments } = await replayEvents(shuffledEvents);
    const towedBarges = assignments
      .filter(({ released_at }) => !released_at)
      .map(({ barge }) => barge);

    expect(new Set(towedBarges).size).toBe(towedBarges.length);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
