import { rawTimeZones } from '@vvo/tzdb';

import { splitSearchTerms } from '@/utils/text/search';

import { getTimezoneCity } from './getTimezoneCity';

export interface TimezoneOption {
  /** The IANA name to store in the profile. */
  timezone: string;
  city: string;
  /** The country and other large cities: "Germany · Hamburg, Munich, Köln". */
  description: string;
}

interface IndexEntry {
  option: TimezoneOption;
  cityKey: string;
  descriptionKey: string;
  searchKey: string;
}

let searchIndex: IndexEntry[] | undefined;

/**
 * Finds timezones by word prefixes of a city, country, zone name or abbreviation. Matches of the
 * city rank first, then of the country; a blank `query` returns every zone, ordered by city.
 */
export function searchTimezones(query: string): TimezoneOption[] {
  searchIndex ??= buildSearchIndex();
  const queryKey = buildKey(query);
  const terms = splitSearchTerms(queryKey);
  const matches = searchIndex.filter(({ searchKey }) =>
    terms.every((term) => searchKey.includes(` ${term}`)),
  );
  const rankedMatches = new Set([
    ...matches.filter(({ cityKey }) => cityKey.startsWith(queryKey)),
    ...matches.filter(({ descriptionKey }) => descriptionKey.startsWith(queryKey)),
    ...matches.filter(({ descriptionKey }) => descriptionKey.includes(` ${queryKey}`)),
    ...matches,
  ]);
  return Array.from(rankedMatches, ({ option }) => option);
}

/** Reads `rawTimeZones`, because `getTimeZones()` constructs a formatter for each of 300 zones. */
function buildSearchIndex(): IndexEntry[] {
  const entries = rawTimeZones.map((record) => {
    const city = getTimezoneCity(record.name);
    const otherCities = record.mainCities.filter((name) => !name.startsWith(city)).join(', ');
    const description = [record.countryName, otherCities].filter(Boolean).join(' · ');
    return buildIndexEntry({ timezone: record.name, city, description }, [
      ...record.mainCities,
      ...record.group,
      record.alternativeName,
      record.abbreviation,
      record.dstAbbreviation ?? '',
    ]);
  });
  const utcOption = { timezone: 'UTC', city: 'UTC', description: 'Coordinated Universal Time' };
  return [...entries, buildIndexEntry(utcOption, ['GMT'])].sort((left, right) =>
    left.cityKey < right.cityKey ? -1 : 1,
  );
}

function buildIndexEntry(option: TimezoneOption, keywords: string[]): IndexEntry {
  return {
    option,
    cityKey: buildKey(option.city),
    descriptionKey: buildKey(option.description),
    searchKey: ` ${buildKey([option.city, option.description, ...keywords].join(' '))}`,
  };
}

function buildKey(text: string): string {
  return splitSearchTerms(text.replace(/[/_.,·-]/g, ' ')).join(' ');
}
