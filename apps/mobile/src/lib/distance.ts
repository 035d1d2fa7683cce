// Straight-line distances over the Earth.

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

export function metresBetween(a: Point, b: Point): number {
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  const halfChord = Math.min(1, Math.sqrt(haversine(b.lat - a.lat) + across));
  return 2 * EARTH_RADIUS_METRES * Math.asin(halfChord);
}

/** "120 m" or "1.4 km". A building is placed no finer than ten metres. */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}
