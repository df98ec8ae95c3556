import { CAPTION_SIDES } from '../../src/features/map/markers';
import { getCaptionSize, getMarkerFrame } from '../../src/features/map/markerSizes';

it.each(CAPTION_SIDES)('keeps the frame at each course, with captionSide %s', captionSide => {
  const appearance = {
    shape: 'vessel',
    freshnessCounts: { fresh: 1, stale: 0, lost: 0 },
    bargeCount: 0,
    captions: ['Alton'],
    captionSide,
  };

  const [northFrame, ...otherFrames] = [0, 90, 180, 270].map(courseDegrees =>
    getMarkerFrame({ ...appearance, courseDegrees }),
  );

  expect(otherFrames).toEqual([northFrame, northFrame, northFrame]);
});

// `measuredWidth` is the width of the text and its padding in Chromium.
it.each([
  ['MV-ALTON', 66],
  ['MV-MEMPHIS', 82],
])('fits the uppercase caption %s', (caption, measuredWidth) => {
  expect(getCaptionSize({ captions: [caption] }).width).toBeGreaterThanOrEqual(measuredWidth);
});
