import { getSpatialIndex } from './nearestLocality';
import { getSearchIndex } from './searchIndex';

/** Builds now what the first `/forecast` and `/cities` requests would otherwise wait for. */
export function preloadCityIndexes(): void {
  getSpatialIndex();
  getSearchIndex();
}
