import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A header does not scroll, so it must leave room for the content at any text size. */
export const HEADER_MAX_FONT_SCALE = 1.25;

type HeaderProps = PropsWithChildren<{ title: string }>;

/** The header of a tab's first screen. `children` are its actions. */
export function LargeTitleHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.largeTitleHeader]}>
      <AppText
        variant="largeTitle"
        role="heading"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The header of a pushed screen or a form. `children` are its actions. */
export function StackHeader({
  title,
  isModal,
  children,
}: HeaderProps & { isModal?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isModal && styles.modalHeader]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="title"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  largeTitleHeader: { paddingLeft: PAGE_MARGIN, paddingTop: 8 },
  modalHeader: { paddingRight: PAGE_MARGIN },
  title: { flex: 1 },
});
