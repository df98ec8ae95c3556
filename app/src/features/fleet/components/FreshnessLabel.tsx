import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StatusLabel } from '../../../components/StatusLabel';
import type { PositionStatus } from '../../../data/fleet/selectors';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { STATUS_STYLES } from '../appearance';

/** The accessory of a row. */
export function FreshnessLabel({
  status,
  age,
}: {
  status: PositionStatus;
  age: string | undefined;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.inline : styles.stacked}>
      <StatusLabel {...STATUS_STYLES[status]} />
      {age !== undefined && (
        <AppText variant="small" color="secondaryText">
          {age}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  stacked: { alignItems: 'flex-end', gap: 3 },
});
