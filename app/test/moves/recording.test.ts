import {
  buildAssignment,
  buildBarges,
  buildPlacement,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { listQueuedMoves } from '../../src/data/fleet/queuedMoves';
import { correctMoves, voidMoves } from '../../src/features/moves/corrections';
import { assignBarges, dropBarges, placeBarges } from '../../src/features/moves/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { listNotices, listQueue } from '../support/phoneActions';

const COORDINATE = { lat: 30, lon: -91 };
const OTHER_COORDINATE = { lat: 31, lon: -92 };

const api = setUpFakeApi();
let phone, placedBarge, towedBarge, vessel, otherVessel;

beforeEach(async () => {
  [placedBarge, towedBarge, vessel, otherVessel] = await api.admin.createAssets([
    ...buildBarges(2),
    buildVessel(),
    buildVessel({ number: 'MV-CAIRO' }),
  ]);
  await api.admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(200) })]);
  await api.admin.applyChanges([
    buildPlacement(placedBarge, COORDINATE, getTimeAgo(300)),
    buildAssignment(towedBarge, vessel, getTimeAgo(300)),
  ]);
  phone = await startSyncedPhone(api.admin);
});

function getLastKnown(barge) {
  return phone.getEntry(barge).lastKnown.position;
}

async function pickUpBarge(barge) {
  await phone.dispatch(assignBarges([phone.getEntry(barge)], otherVessel));
  return listQueuedMoves(
    listQueue(phone).map(item => item.change),
    api.admin.userId,
  );
}

it('restores the earlier tow offline when an unsent move is voided', async () => {
  phone.setOnline(false);
  const moves = await pickUpBarge(towedBarge);

  await phone.dispatch(voidMoves(moves));

  expect(phone.getEntry(towedBarge).towingVessel.id).toBe(vessel.id);
});

it('restores the position and its age with the next sync when a sent move is voided', async () => {
  const expected = getLastKnown(placedBarge);
  const moves = await pickUpBarge(placedBarge);
  await phone.syncNow();

  await phone.dispatch(voidMoves(moves));
  await phone.syncNow();

  expect(phone.getEntry(placedBarge).towingVessel).toBeFalsy();
  expect(getLastKnown(placedBarge)).toEqual(expected);
});

it('reports no contradiction for a move that was voided before it was sent', async () => {
  await phone.dispatch(voidMoves(await pickUpBarge(towedBarge)));

  await phone.syncNow();

  expect(listNotices(phone)).toEqual([]);
});

it('records a correction as a void and a new move', async () => {
  const { moves } = await api.admin.getMovePage(placedBarge);
  const occurredAt = getTimeAgo(400);

  await phone.dispatch(correctMoves(moves, { occurredAt, coordinate: OTHER_COORDINATE }));
  await phone.syncNow();

  expect(getLastKnown(placedBarge)).toMatchObject({ ...OTHER_COORDINATE, occurred_at: occurredAt });
  expect((await api.admin.getMovePage(placedBarge)).moves).toMatchObject([
    { voided_by: api.admin.userId },
    { voided_by: null },
  ]);
});

it('says where the barge is when an offline drop meets a transfer', async () => {
  await phone.dispatch(dropBarges([phone.getEntry(towedBarge)], vessel));
  await api.admin.applyChanges([buildAssignment(towedBarge, otherVessel, getTimeAgo(10))]);

  await phone.syncNow();

  expect(listNotices(phone)).toMatchObject([{ reason: 'B-2 is with MV-CAIRO.' }]);
});

it('keeps the time of an approximate drop when its location is set', async () => {
  const droppedAt = getTimeAgo(100);
  await api.admin.applyChanges([buildRelease(towedBarge, vessel, droppedAt)]);
  await phone.syncNow();

  await phone.dispatch(placeBarges([phone.getEntry(towedBarge)], COORDINATE));
  await phone.syncNow();

  expect(getLastKnown(towedBarge)).toMatchObject({ ...COORDINATE, occurred_at: droppedAt });
});

it('gives different stated coordinates different times', async () => {
  const occurredAt = getTimeAgo(50);

  await phone.dispatch(placeBarges([phone.getEntry(placedBarge)], COORDINATE, occurredAt));
  await phone.dispatch(placeBarges([phone.getEntry(towedBarge)], OTHER_COORDINATE, occurredAt));

  expect(getLastKnown(towedBarge).reported_at).not.toBe(getLastKnown(placedBarge).reported_at);
});

it('dates a stated drop 1 ms after another coordinate that has its time', async () => {
  const occurredAt = getTimeAgo(50);
  await phone.dispatch(placeBarges([phone.getEntry(placedBarge)], COORDINATE, occurredAt));

  await phone.dispatch(
    dropBarges([phone.getEntry(towedBarge)], vessel, { occurredAt, coordinate: OTHER_COORDINATE }),
  );

  expect(Date.parse(getLastKnown(towedBarge).reported_at)).toBe(Date.parse(occurredAt) + 1);
});

it('dates a correction 1 ms after another coordinate that has its time', async () => {
  const { moves } = await api.admin.getMovePage(placedBarge);
  const occurredAt = getTimeAgo(50);
  await phone.dispatch(placeBarges([phone.getEntry(towedBarge)], COORDINATE, occurredAt));

  await phone.dispatch(correctMoves(moves, { occurredAt, coordinate: OTHER_COORDINATE }));

  expect(Date.parse(getLastKnown(placedBarge).reported_at)).toBe(Date.parse(occurredAt) + 1);
});
