import { parseCoordinate } from '../../src/features/coordinates/parseCoordinate';

it.each(['29.943, -90.314', ' 29.943 −90.314 ', '29.943° N 90.314° W', '29.943n,-90.314w'])(
  'parses "%s"',
  text => {
    expect(parseCoordinate(text)).toEqual({ lat: 29.943, lon: -90.314 });
  },
);

it.each(['', '29.943', '91, -90', '29, -181', '29,943 -90,314', 'Cairo'])('rejects "%s"', text => {
  expect(parseCoordinate(text)).toBeUndefined();
});
