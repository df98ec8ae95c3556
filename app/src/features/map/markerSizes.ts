import { formatCount } from '@towboard/domain';

import { isTiedUpMarker, listFreshnessLevels, type MarkerAppearance } from './markers';

export const BODY_HEIGHT = 28;
export const CAPTION_LINE_HEIGHT = 14;
/** The body with the ring in which the course arrow turns. */
export const SYMBOL_SIZE = 52;

const CAPTION_CHARACTER_WIDTH = 7;
const MAX_CAPTION_WIDTH = 150;
const DIGIT_WIDTH = 9;

export interface Size {
  width: number;
  height: number;
}

/** The width of an icon followed by `count`. */
export function getCountWidth(count: number): number {
  return BODY_HEIGHT + formatCount(count).length * DIGIT_WIDTH;
}

export function getBodyWidth(appearance: MarkerAppearance): number {
  if (isTiedUpMarker(appearance)) return getCountWidth(appearance.bargeCount);
  if (appearance.shape !== 'vesselCluster') return BODY_HEIGHT;
  return listFreshnessLevels(appearance).reduce(
    (sum, level) => sum + getCountWidth(appearance.freshnessCounts[level]),
    0,
  );
}

/** From the marker's centre to its first caption. It clears a course arrow that points down. */
export function getCaptionOffset({ courseDegrees }: MarkerAppearance): number {
  const isArrowBelow = courseDegrees !== null && courseDegrees > 105 && courseDegrees < 255;
  return isArrowBelow ? SYMBOL_SIZE / 2 : BODY_HEIGHT / 2 + 2;
}

export function getCaptionSize({ captions }: MarkerAppearance): Size {
  const characterCount = Math.max(0, ...captions.map(caption => caption.length + 1));
  return {
    width: Math.min(characterCount * CAPTION_CHARACTER_WIDTH, MAX_CAPTION_WIDTH),
    height: captions.length * CAPTION_LINE_HEIGHT,
  };
}

/** The space under the body is repeated above it, so that the view's centre is the position. */
export function getMarkerSize(appearance: MarkerAppearance): Size {
  const caption = getCaptionSize(appearance);
  return {
    width: Math.max(SYMBOL_SIZE + DIGIT_WIDTH, getBodyWidth(appearance), caption.width),
    height: Math.max(SYMBOL_SIZE, 2 * (getCaptionOffset(appearance) + caption.height)),
  };
}
