import { foldMoves, getBargeTrack, HOUR_MS, INITIAL_BARGE_STATE, toTimestamp } from '../src';

function getTime(hour) {
  return toTimestamp(hour * HOUR_MS);
}

function buildMove(hour, fields) {
  const time = getTime(hour);
  return {
    barge_id: 'barge',
    occurred_at: time,
    recorded_at: time,
    lat: null,
    lon: null,
    ...fields,
  };
}

function buildAssignment(vesselId, hour, id = `${vesselId}-${hour}`) {
  return buildMove(hour, { id, type: 'assignment', vessel_id: vesselId, recorded_by: 'pilot' });
}

function buildRelease(vesselId, hour) {
  return buildMove(hour, {
    id: `release-${hour}`,
    type: 'release',
    vessel_id: vesselId,
    recorded_by: 'deckhand',
  });
}

function resolveHistory(assignments, releases = [], deletionTimes = {}) {
  return foldMoves(INITIAL_BARGE_STATE, [...assignments, ...releases], {
    getVesselDeletedAt: vesselId => deletionTimes[vesselId],
    listReports: () => [],
  }).assignments;
}

it('ends an assignment when the next one starts', () => {
  expect(resolveHistory([buildAssignment('V2', 5), buildAssignment('V1', 1)])).toMatchObject([
    { vessel_id: 'V1', released_at: getTime(5), released_by: null },
    { vessel_id: 'V2', released_at: null },
  ]);
});

it('orders simultaneous assignments by id', () => {
  const assignments = resolveHistory([
    buildAssignment('V1', 1, 'b'),
    buildAssignment('V2', 1, 'a'),
  ]);

  expect(assignments.at(-1)).toMatchObject({ id: 'b', released_at: null });
});

it('orders simultaneous moves by type before id', () => {
  const [assignment] = resolveHistory(
    [buildAssignment('V1', 1, 'b')],
    [{ ...buildRelease('V1', 1), id: 'a' }],
  );

  expect(assignment.released_at).toBe(getTime(1));
});

it('orders moves with equal occurred_at by recorded_at before type', () => {
  const [assignment] = resolveHistory(
    [{ ...buildAssignment('V1', 1), recorded_at: getTime(2) }],
    [buildRelease('V1', 1)],
  );

  expect(assignment.released_at).toBeNull();
});

it('ends an assignment at its first release', () => {
  const [assignment] = resolveHistory(
    [buildAssignment('V1', 1)],
    [buildRelease('V1', 4), buildRelease('V1', 3)],
  );

  expect(assignment).toMatchObject({ released_at: getTime(3), released_by: 'deckhand' });
});

it('applies a release whose released_at equals assigned_at', () => {
  expect(resolveHistory([buildAssignment('V1', 1)], [buildRelease('V1', 1)])[0].released_at).toBe(
    getTime(1),
  );
});

it('ignores a release from before the assignment', () => {
  expect(
    resolveHistory([buildAssignment('V1', 2)], [buildRelease('V1', 1)])[0].released_at,
  ).toBeNull();
});

it('ignores a release from another vessel', () => {
  expect(
    resolveHistory([buildAssignment('V1', 1)], [buildRelease('V2', 2)])[0].released_at,
  ).toBeNull();
});

it('ends an assignment when its vessel is deleted', () => {
  expect(resolveHistory([buildAssignment('V1', 1)], [], { V1: getTime(2) })[0].released_at).toBe(
    getTime(2),
  );
});

it.each([2, 3])('skips an assignment at hour %d to a vessel deleted at hour 2', hour => {
  expect(resolveHistory([buildAssignment('V1', hour)], [], { V1: getTime(2) })).toEqual([]);
});

it('builds a barge track from each vessel while it towed the barge', () => {
  const assignments = resolveHistory([buildAssignment('V1', 2), buildAssignment('V2', 4)]);
  const times = [1, 3, 5].map(hour => hour * 3600);
  const tracks = { V1: times.map(time => [time, 31, -91]), V2: times.map(time => [time, 32, -92]) };

  expect(getBargeTrack(assignments, vesselId => tracks[vesselId])).toEqual([
    tracks.V1[1],
    tracks.V2[2],
  ]);
});
