// The order of the list of assets.
import type { Asset, Building } from '@campus-safety/domain';
import { metresBetween, type Point } from './distance';
import { byName, naturalKey, sortedBy } from './natural-order';

/** Metres to each building that has coordinates, by its id. */
export function distancesFrom(
  position: Point,
  buildings: readonly Building[]
): Map<string, number> {
  const distances = new Map<string, number>();
  for (const { id, lat, lng } of buildings) {
    if (lat !== null && lng !== null) distances.set(id, metresBetween(position, { lat, lng }));
  }
  return distances;
}

/** By building and then label. Buildings go nearest first, and those with no distance by name. */
export function orderAssets(
  assets: readonly Asset[],
  buildings: readonly Building[],
  distances: ReadonlyMap<string, number> | null
): Asset[] {
  const metresTo = ({ id }: Building): number => distances?.get(id) ?? Number.MAX_VALUE;
  const ordered = byName(buildings).sort((a, b) => metresTo(a) - metresTo(b));
  const ranks = new Map(ordered.map(({ id }, rank) => [id, naturalKey(String(rank))]));
  return sortedBy(assets, asset => `${ranks.get(asset.building_id)} ${naturalKey(asset.label)}`);
}
