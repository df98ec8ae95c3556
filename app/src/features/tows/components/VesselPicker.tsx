import { type ReactElement, useCallback } from 'react';

import { type Asset, type Coordinate, searchItems } from '@towboard/domain';

import { ErrorText } from '../../../components/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { ListSheet } from '../../../components/Sheet';
import type { FleetEntry } from '../../../data/fleet/entries';
import { useSearchText } from '../../../hooks/useSearchText';
import { useTask } from '../../../hooks/useTask';
import { AssetList } from '../../fleet/components/AssetList';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import { useCandidates } from '../useCandidates';

interface Props {
  excludedVesselId: string | undefined;
  origin: Coordinate | undefined;
  onSelect: (vessel: Asset) => Promise<void>;
}

function VesselSelection({ excludedVesselId, origin, onSelect }: Props): ReactElement {
  const search = useSearchText();
  const { errorMessage, runTask } = useTask();
  const isCandidate = useCallback(
    ({ asset }: FleetEntry) => asset.type === 'vessel' && asset.id !== excludedVesselId,
    [excludedVesselId],
  );
  const { candidates, matches } = useCandidates(isCandidate, origin, search.query);

  function selectFirstMatch(): void {
    const [match] = searchItems(candidates, search.text);
    if (match) runTask(() => onSelect(match.asset));
  }

  return (
    <>
      <SearchField
        label="Vessel number or name"
        search={search}
        onSubmit={selectFirstMatch}
        isInSheet
      />
      <ErrorText message={errorMessage} />
      <AssetList
        isInSheet
        entries={matches}
        origin={origin}
        onPress={vessel => runTask(() => onSelect(vessel))}
        emptyState={
          candidates.length > 0 ? (
            <NoMatchMessage query={search.query} />
          ) : (
            <ListRow label="No other vessel" detail="An admin or a dispatcher can add one." />
          )
        }
      />
    </>
  );
}

export function VesselPicker({
  title,
  onClose,
  ...props
}: Props & { title: string; onClose: () => void }): ReactElement {
  return (
    <ListSheet title={title} onClose={onClose}>
      <VesselSelection {...props} />
    </ListSheet>
  );
}
