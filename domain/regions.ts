// English names from Unicode CLDR, in alphabetical order. Hermes has no Intl.DisplayNames.
import regionNames from '../assets/regions.json';
import { normalizeText } from './text';

export interface Region {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

const REGIONS: Region[] = Object.entries(regionNames).map(([code, name]) => ({ code, name }));

const ALIASES: Record<string, string[]> = {
  AE: ['uae', 'dubai'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales'],
  IN: ['bharat', 'भारत'],
  US: ['usa', 'america'],
};

export function getRegionName(code: string): string {
  return REGIONS.find(region => region.code === code)?.name ?? code;
}

/** Lists regions whose name or alias starts with `query`, then those that contain it. */
export function searchRegions(query: string): Region[] {
  const term = normalizeText(query);
  const isPrefixMatch = ({ code, name }: Region): boolean =>
    [normalizeText(name), ...(ALIASES[code] ?? [])].some(text => text.startsWith(term));
  return [
    ...REGIONS.filter(isPrefixMatch),
    ...REGIONS.filter(
      region => !isPrefixMatch(region) && normalizeText(region.name).includes(term),
    ),
  ];
}
