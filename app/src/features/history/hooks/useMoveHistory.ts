import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import isDeepEqual from 'fast-deep-equal';

import type { ListedMove } from '@towboard/domain';

import { describeError } from '../../../data/errorMessages';
import { selectTow } from '../../../data/fleet/selectors';
import { selectUnsentChanges } from '../../../data/queue/selectors';
import { callApi } from '../../../data/session/apiAccess';
import { selectIsOffline } from '../../../data/sync/selectors';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { groupMoves, type MoveGroup, selectHistoryMoves } from '../moveGroups';

interface LoadedPages {
  moves: ReadonlyMap<string, ListedMove>;
  /** Undefined before the first page, and null after the last. */
  cursor?: string | null;
}

interface MoveHistory {
  groups: MoveGroup[];
  isOffline: boolean;
  isLoading: boolean;
  hasOlderMoves: boolean;
  errorMessage: string | null;
  /** Repeats a failed request, or else loads the next page. */
  loadMore: () => void;
}

export function useMoveHistory(assetId: string): MoveHistory {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [pages, setPages] = useState<LoadedPages>({ moves: new Map() });
  const [isLoading, setIsLoading] = useState(!isOffline);
  const [failure, setFailure] = useState<{ message: string; cursor?: string } | null>(null);
  const lastRequestNumber = useRef(0);
  const moves = useAppSelector(
    state => selectHistoryMoves(state, assetId, pages.moves),
    isDeepEqual,
  );

  const loadPage = useCallback(
    async (cursor?: string): Promise<void> => {
      lastRequestNumber.current += 1;
      const requestNumber = lastRequestNumber.current;
      setIsLoading(true);
      const result = await dispatch(callApi(api => api.getMovePage(assetId, cursor))).catch(
        describeError,
      );
      if (requestNumber !== lastRequestNumber.current) return;
      setIsLoading(false);
      setFailure(typeof result === 'string' ? { message: result, cursor } : null);
      if (typeof result === 'string') return;
      const rows = result.moves.map(move => [move.id, move] as const);
      setPages(previous => ({
        moves: new Map([...(cursor ? previous.moves : []), ...rows]),
        cursor: result.cursor,
      }));
    },
    [dispatch, assetId],
  );

  // Each of these changes when this phone sends a move, or a pull delivers one for the asset.
  const unsentCount = useAppSelector(state => selectUnsentChanges(state).length);
  const towSize = useAppSelector(state => selectTow(state, assetId).length);
  const assignments = useAppSelector(state => state.cache.tables.assignments.get(assetId));
  const lastKnown = useAppSelector(state => state.cache.tables.lastKnownPositions.get(assetId));
  useEffect(() => {
    if (!isOffline) void loadPage();
  }, [isOffline, loadPage, unsentCount, towSize, assignments, lastKnown]);

  const groups = useMemo(() => groupMoves(moves), [moves]);
  const hasOlderMoves = Boolean(pages.cursor);
  return {
    // The oldest group may continue on the next page.
    groups: hasOlderMoves && groups.length > 1 ? groups.slice(0, -1) : groups,
    isOffline,
    isLoading,
    hasOlderMoves,
    errorMessage: failure?.message ?? null,
    loadMore: () => void loadPage((failure ?? pages).cursor ?? undefined),
  };
}
