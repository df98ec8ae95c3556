import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { usePalette } from '../hooks/usePalette';
import type { SearchText } from '../hooks/useSearchText';
import { CORNER_RADIUS, FONTS, MIN_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A hardware keyboard on Android can report one press of Enter twice. */
const REPEATED_SUBMIT_MS = 250;

interface Props {
  label: string;
  search: SearchText;
  onSubmit: () => void;
  onFocus?: () => void;
  isInSheet?: boolean;
}

export function SearchField({ label, search, onSubmit, onFocus, isInSheet }: Props): ReactElement {
  const palette = usePalette();
  const lastSubmitMs = useRef(0);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  function handleSubmit(): void {
    if (Math.abs(Date.now() - lastSubmitMs.current) < REPEATED_SUBMIT_MS) return;
    lastSubmitMs.current = Date.now();
    onSubmit();
  }

  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon name="magnify" />
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={search.text}
        onChangeText={search.setText}
        onFocus={onFocus}
        onSubmitEditing={handleSubmit}
        submitBehavior={isInSheet ? 'submit' : 'blurAndSubmit'}
        returnKeyType="search"
        autoCapitalize="characters"
        autoCorrect={false}
        style={[styles.input, { color: palette.text }]}
      />
      {search.text !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => search.setText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: CORNER_RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
