import { selectNow } from '../../data/clock/slice';
import { createAppSelector } from '../../data/createSelector';
import {
  getPositionFreshness,
  selectIdentifierIndex,
  selectStaleMinutes,
  selectVesselPositions,
} from '../../data/fleet/selectors';

export const selectAisSummary = createAppSelector(
  [selectIdentifierIndex, selectVesselPositions, selectNow, selectStaleMinutes],
  ({ mmsi: vessels }, positions, nowMs, staleMinutes) => {
    const reports = [...vessels.values()].flatMap(({ id }) => positions.get(id) ?? []);
    const freshReports = reports.filter(
      report => getPositionFreshness(report, nowMs, staleMinutes) === 'fresh',
    );
    return {
      vesselCount: vessels.size,
      reportingCount: freshReports.length,
      lastReportedAt: reports
        .map(report => report.reported_at)
        .sort()
        .at(-1),
    };
  },
);
