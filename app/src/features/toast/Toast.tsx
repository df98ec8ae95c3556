import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { type Move, SECOND_MS } from '@towboard/domain';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeError } from '../../data/errorMessages';
import { selectIsFormOpen, toastDismissed, toastShown } from '../../data/overlays/slice';
import { selectMember } from '../../data/session/selectors';
import type { RootState } from '../../data/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MIN_TARGET_SIZE, TAB_BAR_HEIGHT } from '../../theme';
import { voidMoves } from '../moves/corrections';

/** Long enough to take a glove off. What a toast reports stays in History or on the Sync screen. */
const DURATION_MS = 20 * SECOND_MS;

function selectToastText(state: RootState): string | undefined {
  const { message, whileQueued } = state.overlays.toast ?? {};
  const isQueued = whileQueued?.changeIds.some(id => state.queue.changes.has(id));
  return isQueued ? whileQueued?.message : message;
}

function CloseIcon(): ReactElement {
  return <Icon name="close" color="surface" />;
}

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectToastText);
  const undoableMoves = useAppSelector(state => state.overlays.toast?.undoableMoves);
  const isFormOpen = useAppSelector(selectIsFormOpen);
  const isMember = useAppSelector(state => selectMember(state) !== null);
  if (!text || isFormOpen || !isMember) return null;

  function undoMoves(moves: Move[]): void {
    dispatch(voidMoves(moves)).catch((error: unknown) =>
      dispatch(toastShown({ message: describeError(error), undoableMoves: moves })),
    );
  }

  return (
    <Snackbar
      // A new key restarts the duration.
      key={undoableMoves?.[0]?.id ?? text}
      visible
      duration={DURATION_MS}
      action={
        undoableMoves && {
          label: 'Undo',
          contentStyle: styles.action,
          onPress: () => undoMoves(undoableMoves),
        }
      }
      icon={CloseIcon}
      iconAccessibilityLabel="Dismiss"
      onIconPress={() => dispatch(toastDismissed())}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.wrapper}
    >
      <AppText variant="small" color="surface" numberOfLines={2}>
        {text}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT },
  action: { minHeight: MIN_TARGET_SIZE },
});
