import { type ReactElement, useState } from 'react';

import { getAssetLabel } from '@towboard/domain';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Hero } from '../../../components/Hero';
import { ListGroup } from '../../../components/ListGroup';
import { StackHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { selectAssets } from '../../../data/fleet/selectors';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { DeletedAssetMessage } from '../../fleet/components/DeletedAssetMessage';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { MoveGroupRow } from '../components/MoveGroupRow';
import { MoveGroupSheet } from '../components/MoveGroupSheet';
import { useMoveHistory } from '../hooks/useMoveHistory';
import type { MoveGroup } from '../moveGroups';

function isCorrectable([move]: MoveGroup): boolean {
  return !move.voided_at && !move.isVoidQueued;
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { assetId } = route.params;
  const asset = useAppSelector(state => selectAssets(state).get(assetId));
  const { groups, isOffline, isLoading, hasOlderMoves, errorMessage, loadMore } =
    useMoveHistory(assetId);
  const [openMoveId, setOpenMoveId] = useState<string | null>(null);
  const openGroup = groups
    .filter(isCorrectable)
    .find(group => group.some(move => move.id === openMoveId));
  // A reload drops the older pages, and the sheet must not open again when they are loaded.
  if (openMoveId !== null && !openGroup) setOpenMoveId(null);

  if (!asset) {
    return (
      <ScreenLayout header={<StackHeader title="History" />}>
        <DeletedAssetMessage assetId={assetId} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={<StackHeader title={`History of ${getAssetLabel(asset)}`} />}>
      <SyncBanner />
      {isOffline && (
        <AppText color="secondaryText">
          The full history needs a signal. Moves that this phone hasn’t sent yet appear here.
        </AppText>
      )}
      {groups.length > 0 && (
        <ListGroup footer="Tap a move to correct or undo it.">
          {groups.map(group => (
            <MoveGroupRow
              key={group[0].id}
              group={group}
              assetId={assetId}
              onPress={isCorrectable(group) ? () => setOpenMoveId(group[0].id) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {!isOffline && isLoading && (
        <AppText color="secondaryText" isCentered>
          Loading the history…
        </AppText>
      )}
      {!isOffline && !isLoading && (
        <>
          <ErrorText message={errorMessage} />
          {(errorMessage !== null || hasOlderMoves) && (
            <Button
              label={errorMessage ? 'Try again' : 'Show older moves'}
              variant="secondary"
              onPress={loadMore}
            />
          )}
          {!errorMessage && groups.length === 0 && (
            <Hero
              tile={{ icon: 'history', tint: 'slate' }}
              title="No moves yet"
              message="Pick-ups, drops and locations appear here."
            />
          )}
        </>
      )}
      {openGroup && (
        <MoveGroupSheet group={openGroup} assetId={assetId} onClose={() => setOpenMoveId(null)} />
      )}
    </ScreenLayout>
  );
}
