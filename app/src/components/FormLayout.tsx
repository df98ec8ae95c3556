import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';

import { useFormPresence } from '../hooks/useFormPresence';
import type { FormSubmission } from '../hooks/useFormSubmission';
import { PAGE_MARGIN } from '../theme';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorText } from './ErrorText';
import { HEADER_MAX_FONT_SCALE, StackHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

interface Props extends PropsWithChildren {
  title: string;
  /** Null while there is nothing to submit. */
  submitLabel: string | null;
  submission: FormSubmission;
  hasUnsavedChanges: boolean;
  /** Shown under the title, where it does not scroll away. */
  status?: ReactNode;
  /** Leaves the form after a save. The default is to go back. */
  onSaved?: () => void;
}

/** A modal form. It asks before it discards unsaved changes. */
export function FormLayout({
  title,
  submitLabel,
  submission,
  hasUnsavedChanges,
  status,
  onSaved,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { isSaved, isSaving, errorMessage, submitForm } = submission;
  useFormPresence();
  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveForm = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) leaveForm();
  }, [isSaved]);

  const header = (
    <>
      <StackHeader title={title} isModal>
        {submitLabel !== null && (
          <Button
            label={submitLabel}
            isBusy={isSaving}
            maxFontScale={HEADER_MAX_FONT_SCALE}
            onPress={submitForm}
          />
        )}
      </StackHeader>
      <View style={styles.status}>
        {status}
        <ErrorText message={errorMessage} />
      </View>
    </>
  );

  // On iOS a modal covers the root portal host, so the form has its own.
  return (
    <Portal.Host>
      <ScreenLayout header={header}>{children}</ScreenLayout>
      {blockedAction && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: PAGE_MARGIN } });
