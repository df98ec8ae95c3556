import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { selectIsFormOpen, toastDismissed } from '../data/overlays/slice';
import { selectMember } from '../data/session/selectors';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { TAB_BAR_HEIGHT } from '../theme';

/** Has no timeout, because a sync can discard a change while the user is not looking at the screen. */
export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.overlays.toasts[0]);
  const isFormOpen = useAppSelector(selectIsFormOpen);
  const isMember = useAppSelector(state => selectMember(state) !== null);
  if (!message || isFormOpen || !isMember) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Infinity}
      action={{ label: 'OK' }}
      onDismiss={() => dispatch(toastDismissed(message))}
      wrapperStyle={styles.wrapper}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ wrapper: { bottom: TAB_BAR_HEIGHT } });
