import { createFacilityFinder, MILES_PER_DEGREE } from '../src';

function getCoordinate(milesNorth) {
  return { lat: 35 + milesNorth / MILES_PER_DEGREE, lon: -90 };
}

function buildFacility(milesNorth, radiusMiles) {
  return { ...getCoordinate(milesNorth), radius_miles: radiusMiles };
}

describe.each([0.5, 25])('a facility with a radius of %d miles', radiusMiles => {
  const facility = buildFacility(0, radiusMiles);
  const findFacility = createFacilityFinder([facility]);

  it.each([-0.99, 0, 0.99])('is found at %d radii to the north', factor => {
    expect(findFacility(getCoordinate(factor * radiusMiles))).toBe(facility);
  });

  it.each([-1.01, 1.01])('is not found at %d radii to the north', factor => {
    expect(findFacility(getCoordinate(factor * radiusMiles))).toBeUndefined();
  });

  it('is not found at a distant longitude on its latitude', () => {
    expect(findFacility({ lat: facility.lat, lon: -91 })).toBeUndefined();
  });
});

it('finds the nearest of the facilities that contain a coordinate, in either order', () => {
  const near = buildFacility(0.2, 1);
  const far = buildFacility(-0.4, 1);

  expect(createFacilityFinder([near, far])(getCoordinate(0))).toBe(near);
  expect(createFacilityFinder([far, near])(getCoordinate(0))).toBe(near);
});

it('skips a nearer facility whose radius excludes the coordinate', () => {
  const far = buildFacility(3, 5);

  expect(createFacilityFinder([buildFacility(0.2, 0.1), far])(getCoordinate(0))).toBe(far);
});
