import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../hooks/usePalette';
import { FONTS } from '../../../theme';
import { isTiedUpMarker, listFreshnessLevels, type MarkerAppearance } from '../markers';
import {
  CAPTION_LINE_HEIGHT,
  getCaptionOffset,
  getCaptionSize,
  getMarkerFrame,
  getSymbolWidth,
  SYMBOL_SIZE,
} from '../markerSizes';
import { TiedUpBody, VesselBody } from './MarkerBodies';

const BADGE_OFFSET = 7;

const SYMBOL_ALIGNMENTS = { below: 'center', right: 'flex-start', left: 'flex-end' } as const;

interface Props {
  appearance: MarkerAppearance;
}

function MarkerSymbol({ appearance }: Props): ReactElement {
  const { shape, bargeCount, courseDegrees } = appearance;
  const palette = usePalette();
  const width = getSymbolWidth(appearance);
  const Body = isTiedUpMarker(appearance) ? TiedUpBody : VesselBody;
  const hasBadge = (shape === 'vessel' && bargeCount > 0) || (shape === 'barge' && bargeCount > 1);
  // The badge goes on the side that the course arrow does not point to.
  const badgeAnchor = courseDegrees !== null && courseDegrees < 180 ? 'right' : 'left';
  const badgeStyle = { [badgeAnchor]: width / 2 + BADGE_OFFSET, backgroundColor: palette.text };
  return (
    <View style={[styles.symbol, { width }]}>
      {courseDegrees !== null && (
        <View style={[styles.courseRing, { transform: [{ rotate: `${courseDegrees}deg` }] }]}>
          <Icon name="navigation" size={14} color={listFreshnessLevels(appearance)[0]} />
        </View>
      )}
      <Body appearance={appearance} />
      {hasBadge && (
        <View style={[styles.badge, badgeStyle]}>
          <Text allowFontScaling={false} style={[styles.badgeText, { color: palette.surface }]}>
            {bargeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

export function MarkerView({ appearance }: Props): ReactElement {
  const { captions, captionSide } = appearance;
  const palette = usePalette();
  const { width, height } = getMarkerFrame(appearance);
  const offset = getCaptionOffset(appearance);
  // Android widens the bitmap for a caption that overflows the frame, which shifts the anchor.
  const maxWidth = getCaptionSize(appearance).width;
  const captionPosition = {
    below: { top: height / 2 + offset },
    right: { left: getSymbolWidth(appearance) / 2 + offset, maxWidth },
    left: { right: getSymbolWidth(appearance) / 2 + offset, maxWidth },
  }[captionSide];
  const captionStyle = {
    color: palette.text,
    fontFamily: isTiedUpMarker(appearance) ? FONTS.regular : FONTS.semiBold,
  };

  return (
    <View style={[styles.marker, { width, height, alignItems: SYMBOL_ALIGNMENTS[captionSide] }]}>
      {captions.length > 0 && (
        <View style={[styles.captions, captionPosition, { backgroundColor: palette.surface }]}>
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
      <MarkerSymbol appearance={appearance} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { justifyContent: 'center' },
  symbol: { height: SYMBOL_SIZE, alignItems: 'center', justifyContent: 'center' },
  courseRing: {
    position: 'absolute',
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
  },
  badge: {
    position: 'absolute',
    bottom: SYMBOL_SIZE / 2 + BADGE_OFFSET,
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
