import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { signIn } from '../../../data/session/thunks';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.session.notice);
  const { isRunning, errorMessage, runTask } = useTask();

  return (
    <ScreenLayout>
      <View style={styles.brand}>
        <Logo size={96} />
        <AppText variant="largeTitle" role="heading">
          Towboard
        </AppText>
        <AppText color="secondaryText" isCentered>
          Know where every barge and towboat is.
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          tile={{ icon: 'ferry', tint: 'navy' }}
          label="Barges follow their tow"
          detail="Each one moves with its vessel’s AIS position."
        />
        <ListRow
          tile={{ icon: 'signal-off', tint: 'teal' }}
          label="Works with no signal"
          detail="Record moves now, and they sync later."
        />
      </ListGroup>
      <View style={styles.actions}>
        {notice !== null && (
          <AppText role="alert" isCentered>
            {notice}
          </AppText>
        )}
        <ErrorText message={errorMessage} />
        <Button
          label="Sign in with your company"
          isBusy={isRunning}
          onPress={() => runTask(() => dispatch(signIn()))}
        />
        <AppText variant="small" color="secondaryText" isCentered>
          Opens your company’s sign-in page.
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 8 },
  actions: { gap: 10 },
});
