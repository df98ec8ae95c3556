import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { selectIsFormOpen, toastDismissed } from '../data/overlays/slice';
import { selectMember } from '../data/session/selectors';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { TAB_BAR_HEIGHT } from '../theme';
import { AppText } from './AppText';

/** Has no timeout, because a sync can discard a change while the user is not looking at the screen. */
export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.overlays.toast?.message);
  const isFormOpen = useAppSelector(selectIsFormOpen);
  const isMember = useAppSelector(state => selectMember(state) !== null);
  if (!message || isFormOpen || !isMember) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Infinity}
      action={{ label: 'OK' }}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.wrapper}
    >
      <AppText variant="small" color="surface" numberOfLines={2}>
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({ wrapper: { bottom: TAB_BAR_HEIGHT } });
