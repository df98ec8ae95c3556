import {
  createWaterwayIndex,
  encodeWaterways,
  findMileCoordinate,
  findRiverMile,
  formatRiverMile,
  getTravelDirection,
  MILES_PER_DEGREE,
} from '../src';

/** Near the equator, a degree has the same length on both axes. */
function toCoordinate(northMiles, eastMiles = 0) {
  return { lat: northMiles / MILES_PER_DEGREE, lon: -90 + eastMiles / MILES_PER_DEGREE };
}

/** Each row is `[mile, northMiles, eastMiles?]`. */
function buildIndex(rowsByName) {
  const markers = Object.entries(rowsByName).flatMap(([name, rows]) =>
    rows.map(([mile, ...offsets]) => ({ river_name: name, mile, ...toCoordinate(...offsets) })),
  );
  return createWaterwayIndex(encodeWaterways(markers));
}

function buildNorthwardRows(miles, eastMiles = 0) {
  return miles.map(mile => [mile, mile, eastMiles]);
}

function formatMileAt(index, northMiles, eastMiles) {
  const riverMile = findRiverMile(index, toCoordinate(northMiles, eastMiles));
  return riverMile && formatRiverMile(riverMile);
}

describe('joining', () => {
  function listReaches(rows) {
    return buildIndex({ OHIO: rows }).waterways[0].reaches;
  }

  it('orders markers by mile', () => {
    const [reach] = listReaches(buildNorthwardRows([10, 8.7, 9.1]));

    expect(reach.map(point => point.mile)).toEqual([8.7, 9.1, 10]);
  });

  it.each([
    [5, 5, 1],
    [5.1, 5, 2],
    [2, 2.9, 1],
    [2, 3.1, 2],
  ])(
    'puts markers %d miles apart by number and %d on the ground in %d reaches',
    (mile, groundMiles, expectedCount) => {
      expect(
        listReaches([
          [0, 0],
          [mile, groundMiles],
        ]),
      ).toHaveLength(expectedCount);
    },
  );

  it('does not join different waterways', () => {
    const index = buildIndex({ OHIO: [[1, 1]], GREEN: [[2, 2]] });

    expect(index.waterways.map(waterway => waterway.lengthMiles)).toEqual([0, 0]);
  });

  it('joins the marker of each channel to its nearest successor', () => {
    const reaches = listReaches([
      ...buildNorthwardRows([1, 2]),
      ...buildNorthwardRows([1, 2], 0.8),
    ]);

    expect(reaches.map(([start, end]) => end.lon - start.lon)).toEqual([0, 0]);
  });
});

describe('projection', () => {
  const index = buildIndex({
    OHIO: buildNorthwardRows(Array.from({ length: 43 }, (_, offset) => offset - 2)),
  });

  it.each([
    ['between two markers', 1.3, 0.5, 'OHR 1.3'],
    ['after a section boundary', 14.5, 0, 'OHR 14.5'],
    ['in the next grid cell', 36.2, -1.9, 'OHR 36.2'],
    ['at a negative mile', -1.4, 0, 'OHR -1.4'],
    ['just below mile 0', -0.02, 0, 'OHR 0.0'],
    ['after the last marker', 41, 0, 'OHR 40.0'],
    ['over 2 miles away', 1, 2.1, null],
  ])('reads a coordinate %s', (_description, northMiles, eastMiles, expectedText) => {
    expect(formatMileAt(index, northMiles, eastMiles)).toBe(expectedText);
  });

  it('finds no mile without markers', () => {
    expect(formatMileAt(buildIndex({}), 1)).toBeNull();
  });

  it.each([
    [0.2, 'LMR 1.5'],
    [0.3, 'GIWW West 1.5'],
  ])('with the longer waterway %d mile farther, reads %s', (eastMiles, expectedText) => {
    const junctionIndex = buildIndex({
      'GIWW-WEST': buildNorthwardRows([1, 2]),
      'MISSISSIPPI-LO': buildNorthwardRows([1, 2, 3], eastMiles),
    });

    expect(formatMileAt(junctionIndex, 1.5)).toBe(expectedText);
  });
});

describe('direction', () => {
  it.each([
    ['MISSISSIPPI-LO', 350, 'upbound'],
    ['MISSISSIPPI-LO', 80, 'upbound'],
    ['MISSISSIPPI-LO', 100, 'downbound'],
    ['OHIO', 0, 'downbound'],
    ['OHIO', 180, 'upbound'],
    ['ATCHAFALAY', 0, 'downbound'],
    ['GIWW-WEST', 0, 'westbound'],
    ['GIWW-EAST', 0, 'eastbound'],
    ['UNLISTED', 0, undefined],
  ])('on %s with miles rising northward, course %d is %s', (name, course, expectedDirection) => {
    const riverMile = findRiverMile(
      buildIndex({ [name]: buildNorthwardRows([1, 2]) }),
      toCoordinate(1.5),
    );

    expect(getTravelDirection(riverMile, course)).toBe(expectedDirection);
  });

  it('is undefined at a marker that is joined to no other', () => {
    const riverMile = findRiverMile(buildIndex({ OHIO: [[1, 1]] }), toCoordinate(1));

    expect(getTravelDirection(riverMile, 0)).toBeUndefined();
  });
});

describe('a typed mile', () => {
  const [waterway] = buildIndex({ OHIO: buildNorthwardRows([-2, 0, 2, 10, 11]) }).waterways;

  it.each([-2, -0.5, 0, 1.3, 10, 11])('has a coordinate at %d', mile => {
    expect(findMileCoordinate(waterway, mile).lat).toBeCloseTo(toCoordinate(mile).lat, 3);
  });

  it.each([-2.1, 5, 11.1])('has no coordinate at %d, outside the reaches', mile => {
    expect(findMileCoordinate(waterway, mile)).toBeUndefined();
  });
});
