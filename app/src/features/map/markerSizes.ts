import { formatCount } from '@towboard/domain';

import { isTiedUpMarker, listFreshnessLevels, type MarkerAppearance } from './markers';

export const BODY_HEIGHT = 28;
export const CAPTION_LINE_HEIGHT = 14;
/** The body with the ring in which the course arrow turns. */
export const SYMBOL_SIZE = 52;

const CAPTION_CHARACTER_WIDTH = 7;
const UPPERCASE_EXTRA_WIDTH = 1.5;
const MAX_CAPTION_WIDTH = 150;
const DIGIT_WIDTH = 9;
const SIDE_DEGREES = { right: 90, below: 180, left: 270 };

export interface Size {
  width: number;
  height: number;
}

/** The width of an icon followed by `count`. */
function getCountWidth(count: number): number {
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

/** The width of the body with its course arrow and badge. */
export function getSymbolWidth(appearance: MarkerAppearance): number {
  return Math.max(SYMBOL_SIZE + DIGIT_WIDTH, getBodyWidth(appearance));
}

/** From the body's centre to the near edge of the captions. It clears the course arrow. */
export function getCaptionOffset(appearance: MarkerAppearance): number {
  const { courseDegrees, captionSide } = appearance;
  if (courseDegrees !== null && Math.abs(courseDegrees - SIDE_DEGREES[captionSide]) < 75) {
    return SYMBOL_SIZE / 2;
  }
  return (captionSide === 'below' ? BODY_HEIGHT : getBodyWidth(appearance)) / 2 + 2;
}

function estimateCaptionWidth(caption: string): number {
  const uppercaseCount = caption.match(/[A-Z]/g)?.length ?? 0;
  return Math.ceil(
    (caption.length + 1) * CAPTION_CHARACTER_WIDTH + uppercaseCount * UPPERCASE_EXTRA_WIDTH,
  );
}

export function getCaptionSize({ captions }: MarkerAppearance): Size {
  return {
    width: Math.min(Math.max(0, ...captions.map(estimateCaptionWidth)), MAX_CAPTION_WIDTH),
    height: captions.length * CAPTION_LINE_HEIGHT,
  };
}

/** The space under the body is repeated above it, so that the body is centred vertically. */
export function getMarkerFrame(appearance: MarkerAppearance): Size & { anchorX: number } {
  const caption = getCaptionSize(appearance);
  // The frame is the same for every course, because a new size remounts the marker on iOS.
  const offset = appearance.courseDegrees === null ? getCaptionOffset(appearance) : SYMBOL_SIZE / 2;
  const symbolWidth = getSymbolWidth(appearance);
  if (appearance.captionSide === 'below') {
    return {
      width: Math.max(symbolWidth, caption.width),
      height: Math.max(SYMBOL_SIZE, 2 * (offset + caption.height)),
      anchorX: 0.5,
    };
  }
  const width = symbolWidth / 2 + offset + caption.width;
  const nearFraction = symbolWidth / 2 / width;
  const anchorX = appearance.captionSide === 'right' ? nearFraction : 1 - nearFraction;
  return { width, height: SYMBOL_SIZE, anchorX };
}
