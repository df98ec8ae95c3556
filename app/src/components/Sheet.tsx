import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';

import { useBackButton } from '../hooks/useBackButton';
import { useFormPresence } from '../hooks/useFormPresence';
import { usePalette } from '../hooks/usePalette';
import { PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LIST_SNAP_POINTS = ['92%'];

type SheetProps = PropsWithChildren<{ onClose: () => void }>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.3} />;
}

/**
 * Open while it is mounted. `children` render in a portal above the navigator: they cannot use its
 * hooks, and they must own the state of a text input, which would otherwise lag one render behind.
 */
function BaseSheet({
  snapPoints,
  onClose,
  children,
}: SheetProps & { snapPoints?: string[] }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useFormPresence();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <BottomSheet
        snapPoints={snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top}
        keyboardBehavior="extend"
        keyboardBlurBehavior="restore"
        // An accessible sheet would hide its content from VoiceOver.
        accessible={false}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: palette.page }}
        handleIndicatorStyle={{ backgroundColor: palette.secondaryText }}
      >
        {children}
      </BottomSheet>
    </Portal>
  );
}

/** A sheet as tall as its content. */
export function ContentSheet({ onClose, children }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  return (
    <BaseSheet onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </BottomSheetScrollView>
    </BaseSheet>
  );
}

/** A tall sheet whose `children` include a scrolling list. */
export function ListSheet({
  title,
  onClose,
  children,
}: SheetProps & { title: string }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  return (
    <BaseSheet snapPoints={LIST_SNAP_POINTS} onClose={onClose}>
      <View style={[styles.fill, styles.content, { paddingBottom }]}>
        <View style={styles.header}>
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </View>
    </BaseSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -6, marginRight: -8 },
});
