import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Asset } from '@towboard/domain';

import { FloatingCard } from '../../../components/FloatingCard';
import { ListRow } from '../../../components/ListRow';
import { selectEntries, selectPartition } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import { AssetList } from '../../fleet/components/AssetList';
import { EmptyFleetMessage } from '../../fleet/components/EmptyFleetMessage';
import { NoMatchMessage } from '../../fleet/components/NoMatchMessage';
import { type MapOptions, selectSearchMatches } from '../selectors';

interface Props {
  options: MapOptions;
  onAssetPress: (asset: Asset) => void;
}

/** The card under the search field: the matches, or whatever the markers cannot show. */
export function MapResults({ options, onAssetPress }: Props): ReactElement | null {
  const matches = useAppSelector(state => selectSearchMatches(state, options));
  const assetCount = useAppSelector(state => selectEntries(state).length);
  const unpositionedEntries = useAppSelector(state => selectPartition(state).unpositionedEntries);

  if (assetCount === 0) {
    return (
      <FloatingCard>
        <EmptyFleetMessage />
      </FloatingCard>
    );
  }
  if (matches || options.statusFilter === 'unknown') {
    return (
      <FloatingCard style={styles.list}>
        <AssetList
          entries={matches ?? unpositionedEntries}
          onPress={onAssetPress}
          emptyState={
            matches ? (
              <NoMatchMessage query={options.query} />
            ) : (
              <ListRow label="Every asset has a position" />
            )
          }
        />
      </FloatingCard>
    );
  }
  if (unpositionedEntries.length < assetCount) return null;
  return (
    <FloatingCard>
      <ListRow
        label="No positions yet"
        detail="A vessel appears with its first AIS report, and its barges with it."
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 204 } });
