import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { selectTow } from '../../../data/fleet/selectors';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useAppSelector } from '../../../hooks/useStore';
import { useOpenAsset } from '../../../navigation/hooks';
import { AssetRow } from '../../fleet/components/AssetRow';

/** A vessel's whole tow. The rows omit the position and status, which are the vessel's. */
export function TowGrid({ vesselId }: { vesselId: string }): ReactElement | null {
  const openAsset = useOpenAsset();
  const hasLargeText = useHasLargeText();
  const tow = useAppSelector(state => selectTow(state, vesselId));
  if (tow.length === 0) return null;
  return (
    <ListGroup header="Barges in this tow">
      <View style={styles.grid}>
        {tow.map(barge => (
          <View key={barge.asset.id} style={hasLargeText ? styles.fullCell : styles.halfCell}>
            <AssetRow entry={barge} hasSharedLocation onPress={openAsset} />
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  halfCell: { width: '50%' },
  fullCell: { width: '100%' },
});
