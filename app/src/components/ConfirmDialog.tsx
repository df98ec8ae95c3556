import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useFormPresence } from '../hooks/useFormPresence';
import { useTask } from '../hooks/useTask';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorText } from './ErrorText';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  const { isRunning, errorMessage, runTask } = useTask();
  useFormPresence();
  useEffect(() => Keyboard.dismiss(), []);

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <ErrorText message={errorMessage} />
          <ButtonRow>
            <Button label={cancelLabel} variant="plain" onPress={onClose} />
            <Button
              label={confirmLabel}
              variant={props.isDestructive ? 'destructive' : 'primary'}
              isBusy={isRunning}
              onPress={() => runTask(confirmAndClose)}
            />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: 20, maxHeight: '85%' },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 16 },
});
