import { selectNow } from '../../data/clock/slice';
import { createAppSelector } from '../../data/createSelector';
import { getGroupFreshness } from '../../data/fleet/groups';
import {
  selectIdentifierIndex,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../data/fleet/selectors';

export const selectAisSummary = createAppSelector(
  [selectIdentifierIndex, selectVesselPositions, selectNow, selectStaleMinutes],
  ({ mmsi: vessels }, positions, nowMs, staleMinutes) => {
    const reportTimes = [...vessels.values()].flatMap(
      ({ id }) => positions.get(id)?.reported_at ?? [],
    );
    const freshTimes = reportTimes.filter(
      time =>
        getGroupFreshness({ reportedAtMs: Date.parse(time) }, nowMs, staleMinutes) === 'fresh',
    );
    return {
      vesselCount: vessels.size,
      reportingCount: freshTimes.length,
      lastReportedAt: reportTimes.sort().at(-1),
    };
  },
);
