import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListBlock, ListGroup } from '../../../components/ListGroup';
import type { FleetEntry } from '../../../data/fleet/entries';
import { selectTow } from '../../../data/fleet/selectors';
import { joinAssetNumbers } from '../../../formatting';
import { useAppSelector } from '../../../hooks/useStore';
import { MoveSheet } from '../../moves/components/MoveSheet';
import type { MoveAction } from '../../moves/types';
import { VesselBoardRow } from './VesselBoardRow';

export function MyVesselGroup({ entry }: { entry: FleetEntry }): ReactElement {
  const vessel = entry.asset;
  const tow = useAppSelector(state => selectTow(state, vessel.id));
  const [kind, setKind] = useState<MoveAction['kind'] | null>(null);
  return (
    <>
      <ListGroup header="My vessel">
        <VesselBoardRow entry={entry} />
        <ListBlock>
          {tow.length > 0 && (
            <AppText variant="small" color="secondaryText" numberOfLines={3}>
              {joinAssetNumbers(tow.map(barge => barge.asset.number))}
            </AppText>
          )}
          <View style={styles.buttons}>
            <View style={styles.button}>
              <Button label="Pick up" isLarge onPress={() => setKind('pickUp')} />
            </View>
            <View style={styles.button}>
              <Button
                label="Drop"
                isLarge
                isDisabled={tow.length === 0}
                onPress={() => setKind('drop')}
              />
            </View>
          </View>
        </ListBlock>
      </ListGroup>
      {kind && <MoveSheet action={{ kind, vessel }} onClose={() => setKind(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12, marginTop: 4 },
  button: { flex: 1 },
});
