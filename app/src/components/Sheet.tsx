import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useRef,
} from 'react';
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

const TALL_SNAP_POINTS = ['92%'];
const OPEN_RETRY_INTERVAL_MS = 500;

type SheetProps = PropsWithChildren<{
  onClose: () => void;
  /** False leaves the screen behind the sheet undimmed and usable. */
  hasBackdrop?: boolean;
}>;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.3} />;
}

/**
 * `BottomSheet` opens from an animated reaction, which may never run if the JavaScript thread is
 * busy at mount. `snapToIndex` does not use that reaction, but is ignored before layout, so it is
 * repeated until the sheet reports movement.
 */
function useOpenRetry(): { sheetRef: Ref<BottomSheet>; stopRetrying: () => void } {
  const sheetRef = useRef<BottomSheet>(null);
  const intervalRef = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRetrying = useCallback(() => clearInterval(intervalRef.current), []);
  useEffect(() => {
    intervalRef.current = setInterval(
      () => sheetRef.current?.snapToIndex(0),
      OPEN_RETRY_INTERVAL_MS,
    );
    return stopRetrying;
  }, [stopRetrying]);
  return { sheetRef, stopRetrying };
}

/**
 * Open while it is mounted. `children` render in a portal above the navigator: they cannot use its
 * hooks, and they must own the state of a text input, which would otherwise lag one render behind.
 */
function BaseSheet({
  snapPoints,
  hasBackdrop = true,
  onClose,
  children,
}: SheetProps & { snapPoints?: string[] }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { sheetRef, stopRetrying } = useOpenRetry();
  useFormPresence();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={!snapPoints}
        enablePanDownToClose
        // In a tall sheet a drag scrolls a list or pans a map, and must not discard a selection.
        enableContentPanningGesture={!snapPoints}
        // `onAnimate` is skipped if the animation ends while the JavaScript thread is busy, and
        // `onChange` if the user interrupts it.
        onAnimate={stopRetrying}
        onChange={stopRetrying}
        onClose={onClose}
        topInset={insets.top}
        keyboardBehavior="extend"
        keyboardBlurBehavior="restore"
        // An accessible sheet would hide its content from VoiceOver.
        accessible={false}
        backdropComponent={hasBackdrop ? Backdrop : undefined}
        backgroundStyle={{ backgroundColor: palette.page }}
        handleIndicatorStyle={{ backgroundColor: palette.secondaryText }}
      >
        {children}
      </BottomSheet>
    </Portal>
  );
}

/** A sheet as tall as its content. */
export function ContentSheet({ children, ...props }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  return (
    <BaseSheet {...props}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </BottomSheetScrollView>
    </BaseSheet>
  );
}

/** A sheet of nearly the screen's height. `children` start with a `SheetHeader`. */
export function TallSheet({ onClose, children }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  return (
    <BaseSheet snapPoints={TALL_SNAP_POINTS} onClose={onClose}>
      <View style={[styles.fill, styles.content, { paddingBottom }]}>{children}</View>
    </BaseSheet>
  );
}

function SheetTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.fill}>
      {title}
    </AppText>
  );
}

export function SheetHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  return (
    <View style={styles.header}>
      <SheetTitle title={title} />
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

/** The header of a later step in a sheet. Android's back button also calls `onBack`. */
export function SheetStepHeader({
  title,
  onBack,
}: {
  title: string;
  onBack: () => void;
}): ReactElement {
  useBackButton(onBack);
  return (
    <View style={[styles.header, styles.stepHeader]}>
      <IconButton icon="arrow-left" label="Previous step" onPress={onBack} />
      <SheetTitle title={title} />
    </View>
  );
}

export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -6, marginRight: -8 },
  stepHeader: { marginLeft: -12 },
  scrollContent: { gap: 16 },
});
