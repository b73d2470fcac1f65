import type { Region } from './localities';
import { toSearchKey } from './searchKey';

/** Common names that differ from the country's English display name. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CI: ['ivory coast'],
  CV: ['cabo verde'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain', 'britain'],
  KR: ['korea'],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['us', 'usa', 'america', 'united states of america'],
};

const COUNTRY_NAME_TRANSLATORS = 'ar de el es fr he it ja ko nl pl pt ru sv th tr uk zh'
  .split(' ')
  .map((language) => new Intl.DisplayNames(language, { type: 'region' }));

const translatedKeysByCountry = new Map<string, string[]>();
const qualifierKeysByRegion = new Map<Region, string[]>();

export function listCountryKeys({ countryCode, countryName }: Region): string[] {
  return [toSearchKey(countryName), ...(COUNTRY_ALIASES[countryCode] ?? [])];
}

export function listTranslatedCountryKeys({ countryCode }: Region): string[] {
  const keys =
    translatedKeysByCountry.get(countryCode) ??
    COUNTRY_NAME_TRANSLATORS.map((translator) => toSearchKey(translator.of(countryCode) ?? ''));
  translatedKeysByCountry.set(countryCode, keys);
  return keys;
}

function listQualifierKeys(region: Region): string[] {
  const regionKey = toSearchKey(region.regionName);
  const initials = regionKey.replace(/(\S)\S*\s?/g, '$1');
  const regionKeys = [regionKey, initials, region.regionCode.toLowerCase()];
  const countryKeys = [...listCountryKeys(region), region.countryCode.toLowerCase()];
  const combinedKeys = regionKeys.flatMap((key) => countryKeys.map((other) => `${key} ${other}`));
  return [...countryKeys, ...combinedKeys];
}

/** Whether text beside a name selects this region: "tx", "texas", "texas usa", "etats unis". */
export function isRegionQualifier(region: Region, qualifier: string): boolean {
  const keys = qualifierKeysByRegion.get(region) ?? listQualifierKeys(region);
  qualifierKeysByRegion.set(region, keys);
  return (
    keys.some((key) => key.startsWith(qualifier)) ||
    listTranslatedCountryKeys(region).includes(qualifier)
  );
}
