import { type Dispatch, type SetStateAction, useCallback, useState } from 'react';

import { type Asset, type Coordinate, getLastMoveTime } from '@towboard/domain';

import { selectNow } from '../../../data/clock/slice';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectPosition } from '../../../data/fleet/geography';
import { selectAssets, selectAssignments, selectBarges } from '../../../data/fleet/selectors';
import type { AppThunk } from '../../../data/types';
import { useAppSelector } from '../../../hooks/useStore';
import type { BargeScope } from '../bargeMatching';
import { assignBarges, dropBarges, placeBarges } from '../thunks';
import { getTimeRange } from '../timeRange';
import type { MoveAction, MoveDetails, TimeRange } from '../types';
import { useCandidates } from './useCandidates';

export interface MoveForm {
  origin: Coordinate | undefined;
  scope: BargeScope;
  candidates: FleetEntry[];
  selectedIds: ReadonlySet<string>;
  setSelectedIds: Dispatch<SetStateAction<ReadonlySet<string>>>;
  /** The selected barges that the action still applies to. */
  barges: FleetEntry[];
  /** The vessel that will tow `barges`. */
  target: Asset | undefined;
  setTargetId: (vesselId: string | undefined) => void;
  details: MoveDetails;
  setDetails: (details: MoveDetails) => void;
  timeRange: TimeRange;
  errorMessage: string | null;
  /** Undefined until the form is complete and valid. */
  saveMove: AppThunk<Promise<void>> | undefined;
}

function useBargeScope({ kind, vessel }: MoveAction): BargeScope {
  const barges = useAppSelector(selectBarges);
  const vesselId = vessel?.id;
  const isWithinTow = vesselId !== undefined && kind !== 'pickUp';
  const isCandidate = useCallback(
    ({ asset, towingVessel }: FleetEntry) => {
      const isInTow = vesselId !== undefined && towingVessel?.id === vesselId;
      return asset.type === 'barge' && isInTow === isWithinTow;
    },
    [vesselId, isWithinTow],
  );
  return { barges, isCandidate, isWithinTow };
}

function buildSaveThunk(
  { kind, vessel }: MoveAction,
  barges: FleetEntry[],
  target: Asset | undefined,
  details: MoveDetails,
): AppThunk<Promise<void>> | undefined {
  switch (kind) {
    case 'pickUp':
    case 'transfer':
      return target && assignBarges(barges, target, details.occurredAt);
    case 'drop':
      return vessel && dropBarges(barges, vessel, details);
    case 'place':
      return details.coordinate && placeBarges(barges, details.coordinate, details.occurredAt);
  }
}

/** Keeps only ids and the user's choices, and derives the rest from the store's current state. */
export function useMoveForm(action: MoveAction): MoveForm {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(action.barge ? [action.barge.id] : []),
  );
  const [targetId, setTargetId] = useState(
    action.kind === 'pickUp' ? action.vessel?.id : undefined,
  );
  const [details, setDetails] = useState<MoveDetails>({});
  const [openedAtMs] = useState(useAppSelector(selectNow));
  const assignments = useAppSelector(selectAssignments);
  const target = useAppSelector(state => selectAssets(state).get(targetId ?? ''));
  const [firstSelectedId] = selectedIds;
  const origin = useAppSelector(state =>
    selectPosition(state, action.vessel?.id ?? firstSelectedId),
  );
  const scope = useBargeScope(action);
  const candidates = useCandidates(scope.isCandidate, origin, action.suggestedBarges);

  const barges = candidates.filter(
    ({ asset, towingVessel }) =>
      selectedIds.has(asset.id) && (!target || towingVessel?.id !== target.id),
  );
  const timeRange = getTimeRange(
    openedAtMs,
    barges.map(({ asset, lastKnown }) =>
      getLastMoveTime(assignments.get(asset.id), lastKnown?.position),
    ),
  );

  function getErrorMessage(): string | null {
    if (action.barge && barges.length === 0) {
      return `Someone else has just moved ${action.barge.number}.`;
    }
    const isTooEarly = details.occurredAt && Date.parse(details.occurredAt) < timeRange.minMs;
    return isTooEarly ? 'That is before a selected barge’s last move. Choose a later time.' : null;
  }

  const errorMessage = getErrorMessage();
  const isValid = barges.length > 0 && !errorMessage;
  return {
    origin,
    scope,
    candidates,
    selectedIds,
    setSelectedIds,
    barges,
    target,
    setTargetId,
    details,
    setDetails,
    timeRange,
    errorMessage,
    saveMove: isValid ? buildSaveThunk(action, barges, target, details) : undefined,
  };
}
