import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatCount } from '@towboard/domain';

import { Icon, type IconName } from '../../../components/Icon';
import { usePalette } from '../../../hooks/usePalette';
import { type ColorName, FONTS } from '../../../theme';
import { STATUS_STYLES } from '../../fleet/appearance';
import { listFreshnessLevels, type MarkerAppearance } from '../markers';
import { BODY_HEIGHT, getBodyWidth } from '../markerSizes';

interface Props {
  appearance: MarkerAppearance;
}

function IconCount({
  icon,
  count,
  color,
}: {
  icon: IconName;
  count: number;
  color: ColorName;
}): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <Text allowFontScaling={false} style={[styles.count, { color: palette[color] }]}>
        {formatCount(count)}
      </Text>
    </>
  );
}

/** Solid, with one segment for each freshness level among its vessels. */
export function VesselBody({ appearance }: Props): ReactElement {
  const palette = usePalette();
  const { shape, freshnessCounts } = appearance;
  return (
    <View
      style={[
        styles.body,
        shape === 'barge' ? styles.square : styles.round,
        { width: getBodyWidth(appearance), borderColor: palette.surface },
      ]}
    >
      {listFreshnessLevels(appearance).map(level => (
        <View key={level} style={[styles.segment, { backgroundColor: palette[level] }]}>
          {shape === 'vesselCluster' ? (
            <IconCount
              icon={STATUS_STYLES[level].icon}
              count={freshnessCounts[level]}
              color="onFill"
            />
          ) : (
            <Icon name={STATUS_STYLES[level].icon} size={15} color="onFill" />
          )}
        </View>
      ))}
    </View>
  );
}

/** Hollow, so that solid red always means a silent vessel. A bar along the bottom shows a mix. */
export function TiedUpBody({ appearance }: Props): ReactElement {
  const palette = usePalette();
  const { shape, freshnessCounts, bargeCount } = appearance;
  const levels = listFreshnessLevels(appearance);
  const soleLevel = shape === 'lastKnown' && levels.length === 1 ? levels[0] : undefined;
  const colors = { backgroundColor: palette.surface, borderColor: palette[soleLevel ?? 'primary'] };
  return (
    <View style={[styles.body, styles.square, colors, { width: getBodyWidth(appearance) }]}>
      <View style={styles.segment}>
        <IconCount
          icon={soleLevel ? STATUS_STYLES[soleLevel].icon : 'anchor'}
          count={bargeCount}
          color={shape === 'facility' ? 'primary' : 'secondaryText'}
        />
      </View>
      {!soleLevel && (
        <View style={styles.mix}>
          {levels.map(level => (
            <View
              key={level}
              style={{
                width: `${(100 * freshnessCounts[level]) / bargeCount}%`,
                backgroundColor: palette[level],
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { height: BODY_HEIGHT, borderWidth: 1.5, flexDirection: 'row', overflow: 'hidden' },
  round: { borderRadius: BODY_HEIGHT / 2 },
  square: { borderRadius: 6 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  count: { fontFamily: FONTS.bold, fontSize: 13 },
  mix: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, flexDirection: 'row' },
});
