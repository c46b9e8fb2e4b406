import { moving, routeAlong } from '../testing/routes';
import { metersBetween, offsetFrom, routeMeters, stretchesOf } from './geometry';

function routeWithGap() {
  const route = routeAlong([moving(30, 10)]);
  route[2].startsStretch = true;
  return route;
}

it('measures a degree of latitude as 111,195 m', () => {
  expect(metersBetween({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
});

it('measures longitude at half width at latitude 60', () => {
  expect(metersBetween({ lat: 60, lng: 5 }, { lat: 60, lng: 5.01 })).toBeCloseTo(556, 0);
});

it('places a position across the antimeridian close by', () => {
  const offset = offsetFrom({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 });

  expect(offset.eastMeters).toBeCloseTo(111.2, 1);
});

it('adds no distance between stretches', () => {
  expect(routeMeters(routeWithGap())).toBeCloseTo(20);
});

it('divides a route into its stretches', () => {
  expect(stretchesOf(routeWithGap()).map((stretch) => stretch.length)).toEqual([2, 2]);
});
