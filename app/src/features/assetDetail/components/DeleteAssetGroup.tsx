import { type ReactElement, useState } from 'react';

import { type Asset, getAssetLabel } from '@towboard/domain';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { selectTow } from '../../../data/fleet/selectors';
import { formatQuantity } from '../../../formatting';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/hooks';
import { deleteAsset } from '../../fleet/thunks';

export function DeleteAssetGroup({ asset }: { asset: Asset }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const towSize = useAppSelector(state => selectTow(state, asset.id).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const towWarning =
    towSize > 0 ? `This drops the ${formatQuantity(towSize, 'barge')} in its tow. ` : '';

  async function deleteAndLeave(): Promise<void> {
    await dispatch(deleteAsset(asset));
    navigation.goBack();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          label={`Delete ${asset.type}`}
          labelColor="error"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${getAssetLabel(asset)}?`}
          message={`${towWarning}It leaves the fleet for everyone, and this can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
