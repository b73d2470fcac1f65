/** The format of the bundled city list, which server/scripts/generateCityList.ts writes. */

/** Relative to the server package. Brotli-compressed JSON: an array of `RegionRecord`. */
export const CITY_LIST_PATH = 'data/cityList.generated.json.br';

/** A district is part of a city; a destination is an island, coast or beach. */
export type LocalityKind = 'city' | 'district' | 'destination';

export type LocalityRecord = [
  name: string,
  lat: number,
  lon: number,
  elevationM: number,
  population: number,
  kind: LocalityKind,
  /** Whether a more populous locality in the same country goes by this name. */
  hasNamesake: boolean,
  /** Alternate names as search keys. */
  aliasKeys: string[],
];

export interface RegionRecord {
  countryCode: string;
  regionCode: string;
  /** Empty for localities outside any first-level division. */
  regionName: string;
  localities: LocalityRecord[];
}
