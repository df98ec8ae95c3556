import {
  buildAssignment,
  buildBarge,
  buildPlacement,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { pullPage } from '../../src/data/sync/pull';
import { restoreMoves, voidListedMoves, voidMoves } from '../../src/features/moves/corrections';
import { dropBarges, placeBarges } from '../../src/features/moves/thunks';
import { setUpFakeApi } from '../support/fakeApi';
import { listQueue } from '../support/phoneActions';

const COORDINATE = { lat: 30, lon: -91 };

const api = setUpFakeApi();
let phone, barge, vessel;

beforeEach(async () => {
  [barge, vessel] = await api.admin.createAssets([buildBarge(), buildVessel()]);
  await api.admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(200) })]);
  await api.admin.applyChanges([buildAssignment(barge, vessel, getTimeAgo(300))]);
  phone = await startSyncedPhone(api.admin);
});

function getToast() {
  return phone.state.overlays.toast;
}

it.each([
  ['an approximate drop', () => buildRelease(barge, vessel, getTimeAgo(100))],
  ['a placement', () => buildPlacement(barge, COORDINATE, getTimeAgo(100))],
])('restores %s that was voided in History', async (_description, buildChange) => {
  await api.admin.applyChanges([buildChange()]);
  const expected = api.getFold(barge).lastKnown;
  const { moves } = await api.admin.getMovePage(barge);
  await phone.dispatch(voidListedMoves([moves[0]]));
  await phone.syncNow();

  await phone.dispatch(restoreMoves(getToast().restorableMoves));
  await phone.syncNow();

  expect(api.getTowSize(vessel)).toBe(0);
  expect(api.getFold(barge).lastKnown).toEqual(expected);
});

describe('the toast for the void of an unsent move', () => {
  it('waits for the server when a pull has delivered the move', async () => {
    await phone.dispatch(dropBarges([phone.getEntry(barge)], vessel));
    // The server applies the drop, and the phone gets no reply.
    await api.admin.applyChanges(listQueue(phone).map(item => item.change));
    await phone.dispatch(pullPage(new AbortController().signal));

    await phone.dispatch(voidMoves(getToast().undoableMoves));

    expect(getToast().whileQueued.changeIds).toHaveLength(1);
  });

  it('does not wait for a placement that has the time of a cached drop', async () => {
    await api.admin.applyChanges([buildRelease(barge, vessel, getTimeAgo(100))]);
    await phone.syncNow();
    await phone.dispatch(placeBarges([phone.getEntry(barge)], COORDINATE));

    await phone.dispatch(voidMoves(getToast().undoableMoves));

    expect(getToast().whileQueued.changeIds).toEqual([]);
  });
});
