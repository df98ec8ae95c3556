import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, toTimestamp } from '@towboard/domain';

import { startFakeApi } from '../../src/fakeApi/fakeApi';
import {
  buildAssetDelete,
  buildAssignment,
  buildBarges,
  buildPlacement,
  buildRelease,
  buildReport,
  buildVessel,
  buildVoid,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { startTestServer } from '../../src/testing/testServer';

const START_MS = Date.now() - 6 * HOUR_MS;
const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 15 };

// Few assets and few distinct times, so that conflicts, ties and AIS gaps are common.
const minuteArbitrary = fc.constantFrom(0, 1, 2, 3, 10, 18, 60, 61, 62, 120, 200);
const eventArbitrary = fc.record({
  kind: fc.constantFrom(
    'assignment',
    'assignment',
    'release',
    'statedRelease',
    'placement',
    'report',
    'report',
    'outlier',
  ),
  bargeIndex: fc.nat(1),
  vesselIndex: fc.nat(1),
  minute: minuteArbitrary,
  delayMinutes: fc.constantFrom(0, 0, 90),
  isVoided: fc.constantFrom(false, false, false, true),
  arrivalKeys: fc.array(fc.noBias(fc.nat(1000)), { minLength: 3, maxLength: 3 }),
});
const scenarioArbitrary = fc.record({
  events: fc.array(eventArbitrary, { minLength: 12, maxLength: 20 }),
  deletion: fc.option(fc.record({ minute: minuteArbitrary, arrivalKey: fc.nat(1000) }), {
    freq: 2,
  }),
});

let server, fakeApi;

beforeAll(async () => {
  [server, fakeApi] = await Promise.all([startTestServer(), startFakeApi()]);
  return () => Promise.all([server.stop(), fakeApi.stop()]);
});

function getTime(minute) {
  return toTimestamp(START_MS + minute * MINUTE_MS);
}

/** A report depends only on its vessel and minute, because a repeated `reported_at` is ignored. */
function buildReports({ kind, minute, vesselIndex }, vessel) {
  const minutes = kind === 'outlier' ? [minute, minute + 0.5, minute + 1] : [minute];
  return minutes.map(reportMinute =>
    buildReport(vessel, {
      lat: Number.isInteger(reportMinute) ? 35 + reportMinute / 1000 : 45,
      lon: -90 - vesselIndex,
      // The offset makes the outlier the nearest report to a move at `minute`.
      reported_at: getTime(reportMinute - 0.5),
    }),
  );
}

function buildMoveChange({ kind, minute, delayMinutes }, index, barge, vessel) {
  // Ids break ties, so they must have the same sort order in every workspace.
  const id = String(index).padStart(8, '0') + randomUUID().slice(8);
  const createdAt = getTime(minute + delayMinutes);
  const coordinate = { lat: 10 + index, lon: -80 };
  const change = {
    assignment: buildAssignment(barge, vessel, createdAt, id),
    release: buildRelease(barge, vessel, createdAt),
    statedRelease: buildRelease(barge, vessel, createdAt),
    placement: buildPlacement(barge, coordinate, createdAt),
  }[kind];
  const payload = {
    ...change.payload,
    ...(kind === 'statedRelease' && coordinate),
    occurred_at: getTime(minute),
  };
  return { ...change, id, payload };
}

function buildRequests({ events, deletion }, barges, vessels) {
  const requests = events.flatMap((event, index) => {
    const { kind, bargeIndex, vesselIndex, isVoided, arrivalKeys } = event;
    if (kind === 'report' || kind === 'outlier') {
      // Ingest ignores the MMSI of a deleted vessel, so its reports must precede the deletion.
      const maxKey = deletion && vesselIndex === 0 ? deletion.arrivalKey : Infinity;
      return buildReports(event, vessels[vesselIndex]).map((report, reportIndex) => ({
        report,
        arrivalKey: Math.min(arrivalKeys[reportIndex], maxKey),
      }));
    }
    const change = buildMoveChange(event, index, barges[bargeIndex], vessels[vesselIndex]);
    if (!isVoided) return { change, arrivalKey: arrivalKeys[0] };
    return [
      { change, isVoided, arrivalKey: Math.min(...arrivalKeys) },
      { change: buildVoid(change), isVoided, arrivalKey: Math.max(...arrivalKeys) },
    ];
  });
  if (deletion) {
    requests.push({
      change: buildAssetDelete(vessels[0], getTime(deletion.minute)),
      arrivalKey: deletion.arrivalKey,
    });
  }
  return requests;
}

async function sendInArrivalOrder(admin, requests) {
  for (const { change, report } of requests.toSorted(
    (left, right) => left.arrivalKey - right.arrivalKey,
  )) {
    await (change ? admin.postChange(change) : admin.postReports([report]));
  }
}

/** Sends the reports and then one batch of changes, so that each barge is folded only once. */
async function sendWithoutVoidedMoves(admin, requests) {
  await admin.postReports(requests.flatMap(({ report }) => report ?? []));
  await admin.applyChanges(
    requests.flatMap(({ change, isVoided }) => (change && !isVoided ? change : [])),
  );
}

/** Runs `scenario` in a new workspace, and returns the outcome without ids. */
async function runScenario(backend, scenario, sendRequests) {
  const admin = await createAdmin(backend.url);
  const barges = buildBarges(2);
  const vessels = ['V-0', 'V-1'].map(number => buildVessel({ number }));
  const assets = await admin.createAssets([...barges, ...vessels]);
  await sendRequests(admin, buildRequests(scenario, barges, vessels));

  const page = await admin.getPage();
  const numbers = new Map(assets.map(asset => [asset.id, asset.number]));
  return {
    assignments: barges.map(barge =>
      page.tow_assignments
        .filter(({ barge_id }) => barge_id === barge.id)
        .map(({ vessel_id, assigned_at, released_at }) => ({
          vessel: numbers.get(vessel_id),
          assigned_at,
          released_at,
        })),
    ),
    positions: Object.fromEntries(
      page.positions.map(({ asset_id, lat, lon, reported_at, occurred_at, is_approximate }) => [
        numbers.get(asset_id),
        {
          lat,
          lon,
          reported_at,
          occurred_at: occurred_at ?? null,
          is_approximate: Boolean(is_approximate),
        },
      ]),
    ),
  };
}

it('gives both backends, in any arrival order, the outcome of never sending the voided moves', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const [expected, serverOutcome, fakeApiOutcome] = await Promise.all([
      runScenario(server, scenario, sendWithoutVoidedMoves),
      runScenario(server, scenario, sendInArrivalOrder),
      runScenario(fakeApi, scenario, sendInArrivalOrder),
    ]);

    expect(serverOutcome).toEqual(expected);
    expect(fakeApiOutcome).toEqual(expected);
    for (const assignments of expected.assignments) {
      expect(assignments.filter(({ released_at }) => !released_at).length).toBeLessThanOrEqual(1);
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
