// Distances, as Nearest works them out and shows them.
import { formatDistance, metresBetween } from '../distance';

test('a degree of longitude shrinks towards the poles, and the date line is no barrier', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, 0);
});

test('short distances are in metres and long ones in kilometres', () => {
  expect([114, 996, 2249].map(formatDistance)).toEqual(['110 m', '1.0 km', '2.2 km']);
});
