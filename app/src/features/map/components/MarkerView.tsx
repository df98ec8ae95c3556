import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatCount } from '@towboard/domain';

import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../hooks/usePalette';
import { FONTS } from '../../../theme';
import { STATUS_STYLES } from '../../fleet/appearance';
import type { MarkerAppearance } from '../markers';

const BODY_SIZE = 28;
/** The body with the ring in which the course arrow turns. */
const SYMBOL_SIZE = 52;
const BADGE_OFFSET = 7;
const CAPTION_LINE_HEIGHT = 13;
const CHARACTER_WIDTH = 7;
const LAST_KNOWN_CAPTION = 'last known';

function getCaptions({ label, isLastKnown }: MarkerAppearance): string[] {
  if (label === null) return [];
  return isLastKnown ? [label, LAST_KNOWN_CAPTION] : [label];
}

/** The space under the symbol is repeated above it, so that the view's centre is the position. */
export function getMarkerSize(appearance: MarkerAppearance): { width: number; height: number } {
  const captions = getCaptions(appearance);
  const countWidth = SYMBOL_SIZE + formatCount(appearance.assetCount).length * CHARACTER_WIDTH;
  return {
    width: Math.max(countWidth, ...captions.map(caption => caption.length * CHARACTER_WIDTH + 10)),
    height: SYMBOL_SIZE + 2 * captions.length * CAPTION_LINE_HEIGHT,
  };
}

export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactElement {
  const { shape, freshness, isLastKnown, assetCount, courseDegrees } = appearance;
  const palette = usePalette();
  const size = getMarkerSize(appearance);
  const captions = getCaptions(appearance);
  // The count goes on the side that the course arrow does not point to.
  const badgeAnchor = courseDegrees !== null && courseDegrees < 180 ? 'right' : 'left';
  const contentColor = isLastKnown ? freshness : 'onFill';
  const bodyColors = isLastKnown
    ? { backgroundColor: palette.surface, borderColor: palette[freshness] }
    : { backgroundColor: palette[freshness], borderColor: palette.surface };

  return (
    <View style={[styles.marker, size]}>
      {courseDegrees !== null && (
        <View style={[styles.courseRing, { transform: [{ rotate: `${courseDegrees}deg` }] }]}>
          <Icon name="navigation" size={14} color={freshness} />
        </View>
      )}
      <View style={[styles.body, styles[shape], bodyColors]}>
        <Icon name={STATUS_STYLES[freshness].icon} size={15} color={contentColor} />
        {shape === 'cluster' && (
          <Text
            allowFontScaling={false}
            style={[styles.clusterCount, { color: palette[contentColor] }]}
          >
            {formatCount(assetCount)}
          </Text>
        )}
      </View>
      {shape !== 'cluster' && assetCount > 1 && (
        <View
          style={[
            styles.badge,
            {
              backgroundColor: palette.text,
              [badgeAnchor]: size.width / 2 + BADGE_OFFSET,
              bottom: size.height / 2 + BADGE_OFFSET,
            },
          ]}
        >
          <Text allowFontScaling={false} style={[styles.badgeText, { color: palette.surface }]}>
            {assetCount}
          </Text>
        </View>
      )}
      {captions.length > 0 && (
        <View style={[styles.captions, { backgroundColor: palette.surface }]}>
          {captions.map(caption => (
            <Text
              key={caption}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.caption, { color: palette.text }]}
            >
              {caption}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center' },
  courseRing: {
    position: 'absolute',
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
  },
  body: {
    minWidth: BODY_SIZE,
    height: BODY_SIZE,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  vessel: { borderRadius: BODY_SIZE / 2 },
  barge: { borderRadius: 6 },
  cluster: { height: 32, borderRadius: 16, paddingLeft: 5, paddingRight: 8, gap: 1 },
  clusterCount: { fontFamily: FONTS.bold, fontSize: 13 },
  badge: {
    position: 'absolute',
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: 8,
    alignItems: 'center',
  },
  badgeText: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 16 },
  captions: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 3,
    borderRadius: 4,
    alignItems: 'center',
  },
  caption: { fontFamily: FONTS.mono, fontSize: 11, lineHeight: CAPTION_LINE_HEIGHT },
});
