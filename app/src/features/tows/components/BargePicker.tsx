import { type ReactElement, useCallback, useState } from 'react';

import { type Asset, type Coordinate, searchItems } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { ListSheet } from '../../../components/Sheet';
import type { FleetEntry } from '../../../data/fleet/entries';
import { formatQuantity } from '../../../formatting';
import { useSearchText } from '../../../hooks/useSearchText';
import { useTask } from '../../../hooks/useTask';
import { AssetList } from '../../fleet/components/AssetList';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import { useCandidates } from '../useCandidates';

interface Props {
  /** The verb on the primary button. */
  actionLabel: string;
  /** Must keep its identity between renders. */
  isCandidate: (entry: FleetEntry) => boolean;
  origin?: Coordinate;
  canSelectAll?: boolean;
  onSubmit: (barges: FleetEntry[]) => Promise<void> | void;
}

function BargeSelection({
  actionLabel,
  isCandidate,
  origin,
  canSelectAll,
  onSubmit,
}: Props): ReactElement {
  const search = useSearchText();
  const { isRunning, errorMessage, runTask } = useTask();
  const { candidates, matches } = useCandidates(isCandidate, origin, search.query);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedBarges = candidates.filter(({ asset }) => selectedIds.has(asset.id));
  const hasSelection = selectedBarges.length > 0;
  const areAllSelected = hasSelection && selectedBarges.length === candidates.length;

  const toggleBarge = useCallback(({ id }: Asset) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  function toggleAllBarges(): void {
    setSelectedIds(new Set(areAllSelected ? [] : candidates.map(({ asset }) => asset.id)));
  }

  function submitSelection(): void {
    if (hasSelection) runTask(async () => onSubmit(selectedBarges));
  }

  /** Enter selects the first match and clears the field for the next number. With no text it submits. */
  function handleEnter(): void {
    if (search.text.trim() === '') return submitSelection();
    const [match] = searchItems(candidates, search.text);
    if (!match) return;
    setSelectedIds(new Set(selectedIds).add(match.asset.id));
    search.setText('');
  }

  return (
    <>
      <SearchField label="Barge number" search={search} onSubmit={handleEnter} isInSheet />
      {canSelectAll && search.query === '' && (
        <ListGroup>
          <ListRow
            label="Whole tow"
            labelVariant="strong"
            selection={{ role: 'checkbox', isChecked: areAllSelected }}
            onPress={toggleAllBarges}
          />
        </ListGroup>
      )}
      <AssetList
        isInSheet
        entries={matches}
        origin={origin}
        selectedIds={selectedIds}
        onPress={toggleBarge}
        emptyState={
          candidates.length > 0 ? (
            <NoMatchMessage query={search.query} />
          ) : (
            <ListRow
              label="No barges to choose from"
              detail="Only barges in the fleet list can be chosen."
            />
          )
        }
      />
      {hasSelection && (
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          {`Selected: ${selectedBarges.map(({ asset }) => asset.number).join(', ')}`}
        </AppText>
      )}
      <ErrorText message={errorMessage} />
      <Button
        label={
          hasSelection
            ? `${actionLabel} ${formatQuantity(selectedBarges.length, 'barge')}`
            : 'Select barges'
        }
        isDisabled={!hasSelection}
        isBusy={isRunning}
        onPress={submitSelection}
      />
    </>
  );
}

/** The Barge Number Picker. It offers fleet barges only, so a typed number is never stored. */
export function BargePicker({
  title,
  onClose,
  ...props
}: Props & { title: string; onClose: () => void }): ReactElement {
  return (
    <ListSheet title={title} onClose={onClose}>
      <BargeSelection {...props} />
    </ListSheet>
  );
}
