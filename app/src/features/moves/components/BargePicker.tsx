import {
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useCallback,
  useMemo,
  useState,
} from 'react';

import {
  type Asset,
  type Coordinate,
  formatCount,
  searchItems,
  toggleItem,
} from '@towboard/domain';

import { ChipBar } from '../../../components/ChipBar';
import { ErrorText } from '../../../components/ErrorText';
import { ListBlock, ListSeparator } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import type { FleetEntry } from '../../../data/fleet/entries';
import { useSearchText } from '../../../hooks/useSearchText';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { AssetList } from '../../fleet/components/AssetList';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import {
  type BargeScope,
  describeExclusion,
  isNumberList,
  matchNumber,
  matchNumberList,
  type MatchResult,
} from '../bargeMatching';

interface Props {
  origin: Coordinate | undefined;
  scope: BargeScope;
  candidates: readonly FleetEntry[];
  selectedIds: ReadonlySet<string>;
  onSelectionChange: Dispatch<SetStateAction<ReadonlySet<string>>>;
  /** Called for Enter in the empty field. */
  onSubmit: () => void;
}

/** The Barge Number Picker. It offers fleet barges only, so a typed number is never stored. */
export function BargePicker({
  origin,
  scope,
  candidates,
  selectedIds,
  onSelectionChange,
  onSubmit,
}: Props): ReactElement {
  const { sharing } = useServices();
  const search = useSearchText();
  const pasteTask = useTask();
  const [problems, setProblems] = useState<string[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const selectedBarges = candidates.filter(({ asset }) => selectedIds.has(asset.id));
  const areAllSelected = selectedBarges.length > 0 && selectedBarges.length === candidates.length;
  const matches = useMemo(
    () => (search.query === '' ? candidates : searchItems(candidates, search.query)),
    [candidates, search.query],
  );

  const toggleBarge = useCallback(
    ({ id }: Asset) => onSelectionChange(ids => toggleItem(ids, id)),
    [onSelectionChange],
  );

  function selectMatches(result: MatchResult): void {
    onSelectionChange(ids => new Set([...ids, ...result.barges.map(({ asset }) => asset.id)]));
    setProblems(result.problems);
    if (result.barges.length > 0) search.setText('');
  }

  function selectList(list: string): void {
    const result = matchNumberList(list, scope);
    selectMatches(result);
    setIsReviewing(result.barges.length > 0);
  }

  function handleTextChange(text: string): void {
    if (isNumberList(text)) return selectList(text);
    search.setText(text);
    setProblems([]);
    setIsReviewing(false);
  }

  function handleEnter(): void {
    if (search.text.trim() === '') onSubmit();
    else selectMatches(matchNumber(search.text.trim(), scope));
  }

  function renderEmptyState(): ReactElement {
    if (isReviewing) return <ListRow label="Nothing is selected yet" />;
    if (search.query === '') {
      return (
        <ListRow
          label="No barges to choose from"
          detail="Only barges in the fleet list can be chosen."
        />
      );
    }
    const [excludedBarge] = searchItems(scope.barges, search.query);
    if (!excludedBarge) return <NoMatchMessage query={search.query} />;
    return <ListRow label={describeExclusion(scope)} detail={excludedBarge.asset.number} />;
  }

  const entries = isReviewing ? selectedBarges : matches;
  const listHeader = (
    <>
      {problems.length > 0 && (
        <ListBlock>
          <ErrorText message={problems.join('\n')} />
        </ListBlock>
      )}
      {scope.isWithinTow && search.query === '' && !isReviewing && candidates.length > 0 && (
        <>
          <ListRow
            label="Whole tow"
            labelVariant="strong"
            selection={{ role: 'checkbox', isChecked: areAllSelected }}
            onPress={() =>
              onSelectionChange(
                new Set(areAllSelected ? [] : candidates.map(({ asset }) => asset.id)),
              )
            }
          />
          <ListSeparator />
        </>
      )}
    </>
  );

  return (
    <>
      <SearchField
        label="Barge number"
        search={{ ...search, setText: handleTextChange }}
        onSubmit={handleEnter}
        isInSheet
      />
      <ChipBar
        chips={[
          { label: 'All', isSelected: !isReviewing, onPress: () => setIsReviewing(false) },
          {
            label: `Selected (${formatCount(selectedBarges.length)})`,
            isSelected: isReviewing,
            onPress: () => setIsReviewing(true),
          },
          {
            label: 'Paste list',
            icon: 'content-paste',
            isSelected: false,
            onPress: () => pasteTask.runTask(() => sharing.readClipboardText().then(selectList)),
          },
        ]}
      />
      <ErrorText message={pasteTask.errorMessage} />
      <AssetList
        isInSheet
        entries={entries}
        scrollKey={[isReviewing, search.query, ...problems].join()}
        origin={origin}
        hasSharedLocation={scope.isWithinTow}
        selectedIds={selectedIds}
        onPress={toggleBarge}
        header={listHeader}
        emptyState={entries.length === 0 ? renderEmptyState() : undefined}
      />
    </>
  );
}
