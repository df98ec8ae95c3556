import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../hooks/usePalette';
import { PAGE_MARGIN } from '../theme';

interface Props extends PropsWithChildren {
  /** Without a header, the content is centred vertically. */
  header?: ReactNode;
  /** Set when `children` contain their own scrolling list. */
  hasOwnList?: boolean;
}

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function ScreenLayout({ header, hasOwnList, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + 2 * PAGE_MARGIN;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // On iOS the scroll view avoids the keyboard itself, which also reveals the focused field.
      enabled={Platform.OS !== 'ios' || hasOwnList === true}
      style={[styles.screen, { backgroundColor: palette.page, paddingTop: insets.top }]}
    >
      {header}
      {hasOwnList ? (
        <View style={styles.listContent}>{children}</View>
      ) : (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !header && styles.centered, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8, gap: 24 },
  listContent: { flex: 1, gap: 8, paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
