import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';
import { IconTile, type Tile } from './IconTile';

interface Props extends PropsWithChildren {
  tile?: Tile;
  title: string;
  message?: string;
}

/** A centred introduction, or an empty state. `children` are its actions. */
export function Hero({ tile, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.hero}>
      {tile && <IconTile tile={tile} size={56} />}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: 10, padding: PAGE_MARGIN } });
