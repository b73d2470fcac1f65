import type { Region } from './places';
import { toSearchKey } from './searchKey';

/** Common names that differ from the country's English display name. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CI: ['ivory coast'],
  CV: ['cabo verde'],
  CZ: ['czech republic'],
  DE: ['deutschland'],
  ES: ['espana'],
  GB: ['uk', 'great britain', 'britain'],
  IT: ['italia'],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
};

export function getCountryKeys({ countryCode, countryName }: Region): string[] {
  return [toSearchKey(countryName), ...(COUNTRY_ALIASES[countryCode] ?? [])];
}

/** What may follow a name to select this region: "tx", "texas", "usa", "texas united states". */
export function getQualifierKeys(region: Region): string[] {
  const regionKey = toSearchKey(region.regionName);
  const initials = regionKey.replace(/(\S)\S*\s?/g, '$1');
  const regionKeys = [regionKey, initials, region.regionCode.toLowerCase()];
  const countryKeys = [...getCountryKeys(region), region.countryCode.toLowerCase()];
  const combinedKeys = regionKeys.flatMap((key) => countryKeys.map((other) => `${key} ${other}`));
  return [...countryKeys, ...combinedKeys];
}
