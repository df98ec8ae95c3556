import { type ReactElement, useState } from 'react';
import { RefreshControl } from 'react-native';

import { searchItems } from '@towboard/domain';

import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { LargeTitleHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SearchField } from '../../../components/SearchField';
import { selectIsFleetPartial } from '../../../data/sync/selectors';
import { runManualSync } from '../../../data/sync/thunks';
import { usePermission } from '../../../hooks/usePermission';
import { useSearchText } from '../../../hooks/useSearchText';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { useAppNavigation, useOpenAsset } from '../../../navigation/hooks';
import { exportFleet } from '../../csv/exportFleet';
import { AssetList } from '../../fleet/components/AssetList';
import { EmptyFleetMessage } from '../../fleet/components/EmptyFleetMessage';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import { MoveSheet } from '../../moves/components/MoveSheet';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { SortBar } from '../components/SortBar';
import { selectListEntries, selectOrderedEntries, type SortOrder } from '../selectors';

export function FleetListScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openAsset = useOpenAsset();
  const canEdit = usePermission('editAssets');
  const search = useSearchText();
  const [order, setOrder] = useState<SortOrder>({ field: 'number', isReversed: false });
  const allEntries = useAppSelector(state => selectOrderedEntries(state, order));
  const entries = useAppSelector(state => selectListEntries(state, order, search.query));
  const isFleetPartial = useAppSelector(selectIsFleetPartial);
  const refreshTask = useTask();
  const exportTask = useTask();
  const [isPlacing, setIsPlacing] = useState(false);
  const hasAssets = allEntries.length > 0;

  function openFirstMatch(): void {
    const [match] = searchItems(allEntries, search.text);
    if (match) openAsset(match.asset);
  }

  const header = (
    <LargeTitleHeader title="Fleet">
      {hasAssets && (
        <IconButton
          icon="map-marker-check-outline"
          label="Set location of barges"
          onPress={() => setIsPlacing(true)}
        />
      )}
      {entries.length > 0 && !isFleetPartial && (
        <IconButton
          icon="export-variant"
          label="Export CSV"
          onPress={() => exportTask.runTask(() => dispatch(exportFleet(entries)))}
        />
      )}
      {canEdit && (
        <IconButton
          icon="file-import-outline"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('Import')}
        />
      )}
      {canEdit && (
        <IconButton
          icon="plus-circle"
          label="Add asset"
          onPress={() => navigation.navigate('AssetForm')}
        />
      )}
    </LargeTitleHeader>
  );

  return (
    <ScreenLayout header={header} hasOwnList>
      <ErrorText message={exportTask.errorMessage} />
      <SyncBanner />
      {hasAssets && (
        <SearchField label="Search the fleet" search={search} onSubmit={openFirstMatch} />
      )}
      {hasAssets && <SortBar order={order} onChange={setOrder} />}
      <AssetList
        scrollKey={[order.field, order.isReversed, search.query].join()}
        entries={entries}
        onPress={openAsset}
        emptyState={hasAssets ? <NoMatchMessage query={search.query} /> : <EmptyFleetMessage />}
        refreshControl={
          <RefreshControl
            refreshing={refreshTask.isRunning}
            onRefresh={() => refreshTask.runTask(() => dispatch(runManualSync()))}
          />
        }
      />

      {isPlacing && <MoveSheet action={{ kind: 'place' }} onClose={() => setIsPlacing(false)} />}
    </ScreenLayout>
  );
}
