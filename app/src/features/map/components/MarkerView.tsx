import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../hooks/usePalette';
import { FONTS } from '../../../theme';
import { isTiedUpMarker, listFreshnessLevels, type MarkerAppearance } from '../markers';
import { CAPTION_LINE_HEIGHT, getCaptionOffset, getMarkerSize, SYMBOL_SIZE } from '../markerSizes';
import { TiedUpBody, VesselBody } from './MarkerBodies';

const BADGE_OFFSET = 7;

export function MarkerView({ appearance }: { appearance: MarkerAppearance }): ReactElement {
  const { shape, bargeCount, captions, courseDegrees } = appearance;
  const palette = usePalette();
  const size = getMarkerSize(appearance);
  const isTiedUp = isTiedUpMarker(appearance);
  const hasBadge = (shape === 'vessel' && bargeCount > 0) || (shape === 'barge' && bargeCount > 1);
  // The badge goes on the side that the course arrow does not point to.
  const badgeAnchor = courseDegrees !== null && courseDegrees < 180 ? 'right' : 'left';
  const badgePosition = {
    [badgeAnchor]: size.width / 2 + BADGE_OFFSET,
    bottom: size.height / 2 + BADGE_OFFSET,
  };
  const captionStyle = {
    color: palette.text,
    fontFamily: isTiedUp ? FONTS.regular : FONTS.semiBold,
  };

  return (
    <View style={[styles.marker, size]}>
      {captions.length > 0 && (
        <View
          style={[
            styles.captions,
            {
              top: size.height / 2 + getCaptionOffset(appearance),
              backgroundColor: palette.surface,
            },
          ]}
        >
          {captions.map((caption, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.caption, captionStyle]}
            >
              {caption}
            </Text>
          ))}
        </View>
      )}
      {courseDegrees !== null && (
        <View style={[styles.courseRing, { transform: [{ rotate: `${courseDegrees}deg` }] }]}>
          <Icon name="navigation" size={14} color={listFreshnessLevels(appearance)[0]} />
        </View>
      )}
      {isTiedUp ? <TiedUpBody appearance={appearance} /> : <VesselBody appearance={appearance} />}
      {hasBadge && (
        <View style={[styles.badge, badgePosition, { backgroundColor: palette.text }]}>
          <Text allowFontScaling={false} style={[styles.badgeText, { color: palette.surface }]}>
            {bargeCount}
          </Text>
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
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 4,
    alignItems: 'center',
  },
  caption: { maxWidth: '100%', fontSize: 11, lineHeight: CAPTION_LINE_HEIGHT },
});
