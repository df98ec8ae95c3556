import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { SECOND_MS } from '@towboard/domain';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeError } from '../../data/errorMessages';
import {
  selectIsFormOpen,
  type ToastContent,
  toastDismissed,
  toastShown,
} from '../../data/overlays/slice';
import { selectMember } from '../../data/session/selectors';
import type { AppThunk, RootState } from '../../data/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MIN_TARGET_SIZE, TAB_BAR_HEIGHT } from '../../theme';
import { restoreMoves, voidMoves } from '../moves/corrections';

/** Long enough to take a glove off. What a toast reports stays in History or on the Sync screen. */
const DURATION_MS = 20 * SECOND_MS;

function selectToastText(state: RootState): string | undefined {
  const { message, whileQueued } = state.overlays.toast ?? {};
  const isQueued = whileQueued?.changeIds.some(id => state.queue.changes.has(id));
  return isQueued ? whileQueued?.message : message;
}

function getToastAction({
  undoableMoves,
  restorableMoves,
}: ToastContent): { label: string; thunk: AppThunk<Promise<void>> } | undefined {
  if (undoableMoves) return { label: 'Undo', thunk: voidMoves(undoableMoves) };
  return restorableMoves && { label: 'Restore', thunk: restoreMoves(restorableMoves) };
}

function CloseIcon(): ReactElement {
  return <Icon name="close" color="surface" />;
}

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectToastText);
  const toast = useAppSelector(state => state.overlays.toast);
  const isFormOpen = useAppSelector(selectIsFormOpen);
  const isMember = useAppSelector(state => selectMember(state) !== null);
  if (!toast || isFormOpen || !isMember) return null;
  const { undoableMoves, restorableMoves } = toast;
  const action = getToastAction(toast);

  function runAction(thunk: AppThunk<Promise<void>>): void {
    dispatch(thunk).catch((error: unknown) =>
      dispatch(toastShown({ message: describeError(error), undoableMoves, restorableMoves })),
    );
  }

  return (
    <Snackbar
      // A new key restarts the duration.
      key={undoableMoves?.[0]?.id ?? text}
      visible
      duration={DURATION_MS}
      action={
        action && {
          label: action.label,
          contentStyle: styles.action,
          onPress: () => runAction(action.thunk),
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
