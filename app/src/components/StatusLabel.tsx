import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusStyle {
  label: string;
  icon: IconName;
  color: ColorName;
}

/** Shows a state as an icon, a label and a colour, so that it never depends on colour alone. */
export function StatusLabel({ label, icon, color }: StatusStyle): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
