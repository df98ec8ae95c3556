import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { CORNER_RADIUS, PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface Props extends PropsWithChildren {
  header?: string;
  footer?: string;
  errorMessage?: string | null;
}

export function ListSeparator(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.separator, { backgroundColor: palette.separator }]} />;
}

export function ListHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="small" color="secondaryText" role="heading" style={styles.header}>
      {title}
    </AppText>
  );
}

/** An inset group of rows. Most screens are a column of these. */
export function ListGroup({ header, footer, errorMessage, children }: Props): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {header !== undefined && <ListHeader title={header} />}
      <View style={[styles.rows, { backgroundColor: palette.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <ListSeparator />}
            {row}
          </Fragment>
        ))}
      </View>
      {Boolean(errorMessage ?? footer) && (
        <View style={styles.footer}>
          <ErrorText message={errorMessage} />
          {footer !== undefined && (
            <AppText variant="small" color="secondaryText">
              {footer}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

/** A row with free-form content. */
export function ListBlock({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  header: { marginHorizontal: PAGE_MARGIN, textTransform: 'uppercase', letterSpacing: 0.3 },
  rows: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: PAGE_MARGIN },
  footer: { marginHorizontal: PAGE_MARGIN, gap: 4 },
  block: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 12, gap: 6 },
});
