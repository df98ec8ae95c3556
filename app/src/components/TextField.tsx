import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { FONTS, MIN_TARGET_SIZE, PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface Props extends TextInputProps {
  label: string;
  errorMessage?: string | null;
  /** For numbers and codes: monospaced, upper case and never autocorrected. */
  isIdentifier?: boolean;
}

/** A row of a `ListGroup`. Enter calls `onSubmitEditing`, unless `multiline` is set. */
export function TextField({
  label,
  errorMessage,
  isIdentifier,
  multiline,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.field, Boolean(errorMessage) && styles.invalidField]}>
      <AppText variant="smallStrong" color={errorMessage ? 'error' : 'secondaryText'} aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        submitBehavior={multiline ? 'newline' : 'submit'}
        autoCapitalize={isIdentifier ? 'characters' : 'sentences'}
        autoCorrect={!isIdentifier}
        placeholderTextColor={palette.secondaryText}
        style={[
          styles.input,
          { color: palette.text },
          isIdentifier && styles.identifier,
          multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingTop: 10 },
  invalidField: { paddingBottom: 10 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -4,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  identifier: { fontFamily: FONTS.mono },
  multiline: { minHeight: 110, maxHeight: 180, paddingVertical: 12, textAlignVertical: 'top' },
});
