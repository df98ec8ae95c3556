import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Coordinate } from '@towboard/domain';

import type { PositionStatus } from '../../../data/fleet/selectors';
import { type SearchText, useSearchText } from '../../../hooks/useSearchText';
import type { MapOptions } from '../selectors';
import type { Viewport } from '../viewport';

interface MapFilters {
  search: SearchText;
  options: MapOptions;
  /** Also ends the search. */
  applyStatusFilter: (filter: PositionStatus | null) => void;
}

export function useMapFilters(viewport: Viewport, focus: Coordinate | undefined): MapFilters {
  const search = useSearchText();
  const [statusFilter, setStatusFilter] = useState<PositionStatus | null>(null);

  // A search looks through the whole fleet, so a forgotten filter cannot hide its match.
  const options = useMemo(
    () => ({ query: search.query, statusFilter: search.query ? null : statusFilter, viewport }),
    [search.query, statusFilter, viewport],
  );

  function applyStatusFilter(filter: PositionStatus | null): void {
    search.setText('');
    setStatusFilter(filter);
  }

  // An asset that another screen asks to show must not be hidden by an earlier search or filter.
  const clearFilters = useEffectEvent(() => applyStatusFilter(null));
  useEffect(() => {
    if (focus) clearFilters();
  }, [focus]);

  return { search, options, applyStatusFilter };
}
