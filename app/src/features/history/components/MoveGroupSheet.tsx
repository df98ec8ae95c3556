import { type ReactElement, useState } from 'react';

import { canVoidMove, type Move, type MoveType, toggleItem } from '@towboard/domain';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SheetHeader, SheetScrollView, TallSheet } from '../../../components/Sheet';
import { selectAssets, selectQueuedMoves } from '../../../data/fleet/selectors';
import { selectSyncedMember } from '../../../data/session/selectors';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { voidListedMoves } from '../../moves/corrections';
import { listNeighbourTimes, type MoveGroup } from '../moveGroups';
import { CorrectionStep } from './CorrectionStep';
import { MoveGroupRow } from './MoveGroupRow';

const VOID_CONSEQUENCES: Record<MoveType, string> = {
  assignment: 'Without this pick-up, a later drop from the vessel has no effect.',
  release: 'Without this drop, the tow continues until that move.',
  placement: 'That move will follow from the earlier tow or position instead.',
};

interface Props {
  group: MoveGroup;
  assetId: string;
  onClose: () => void;
}

function MoveGroupSteps({ group, assetId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const assets = useAppSelector(selectAssets);
  const member = useAppSelector(selectSyncedMember);
  const queuedMoves = useAppSelector(selectQueuedMoves);
  const [selectedIds, setSelectedIds] = useState(new Set(group.map(move => move.id)));
  const [step, setStep] = useState<'choose' | 'confirmVoid' | 'correct'>('choose');
  const moves = group.filter(move => selectedIds.has(move.id));
  const [firstMove, ...otherMoves] = moves;
  const followedMoves = moves.filter(
    move => listNeighbourTimes(move, queuedMoves).later.length > 0,
  );
  const submission = useFormSubmission(moves, values =>
    dispatch(voidListedMoves(values)).then(onClose),
  );
  const isAllowed = member !== null && canVoidMove(member, group[0]);
  const areAllSelected = moves.length === group.length;
  if (step === 'confirmVoid' && followedMoves.length === 0) setStep('choose');

  function getBargeNumber(move: Move): string {
    return assets.get(move.barge_id)?.number ?? 'A barge';
  }

  if (step === 'correct' && firstMove) {
    return (
      <CorrectionStep
        moves={[firstMove, ...otherMoves]}
        onBack={() => setStep('choose')}
        onSaved={onClose}
      />
    );
  }
  return (
    <>
      <SheetHeader title="Correct a move" onClose={onClose} />
      <SheetScrollView>
        <ListGroup
          footer={
            isAllowed
              ? undefined
              : 'Only whoever recorded it, a dispatcher or an admin can correct it.'
          }
        >
          <MoveGroupRow group={group} assetId={assetId} />
        </ListGroup>
        {isAllowed && group.length > 1 && (
          <ListGroup header="Applies to">
            <ListRow
              label="All of them"
              labelVariant="strong"
              selection={{ role: 'checkbox', isChecked: areAllSelected }}
              onPress={() =>
                setSelectedIds(new Set(areAllSelected ? [] : group.map(move => move.id)))
              }
            />
            {group.map(move => (
              <ListRow
                key={move.id}
                label={getBargeNumber(move)}
                labelVariant="number"
                selection={{ role: 'checkbox', isChecked: selectedIds.has(move.id) }}
                onPress={() => setSelectedIds(toggleItem(selectedIds, move.id))}
              />
            ))}
          </ListGroup>
        )}
      </SheetScrollView>
      <ErrorText message={submission.errorMessage} />
      {isAllowed && (
        <>
          <Button
            label="Change time or place"
            variant="secondary"
            isDisabled={!firstMove}
            onPress={() => setStep('correct')}
          />
          <Button
            label="This didn’t happen"
            variant="destructive"
            isDisabled={!firstMove}
            isBusy={submission.isSaving}
            onPress={
              followedMoves.length > 0 ? () => setStep('confirmVoid') : submission.submitForm
            }
          />
        </>
      )}
      {step === 'confirmVoid' && (
        <ConfirmDialog
          title="Change a later move too?"
          message={`There is a later move of ${followedMoves.map(getBargeNumber).join(', ')}. ${VOID_CONSEQUENCES[group[0].type]}`}
          confirmLabel="Undo anyway"
          isDestructive
          onConfirm={submission.submitForm}
          onClose={() => setStep('choose')}
        />
      )}
    </>
  );
}

export function MoveGroupSheet(props: Props): ReactElement {
  return (
    <TallSheet onClose={props.onClose}>
      <MoveGroupSteps {...props} />
    </TallSheet>
  );
}
