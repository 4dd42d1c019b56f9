import { timeZonesNames } from '@vvo/tzdb';

import { normalizeSearchText } from '@/utils/text/search';

import { findTimezoneRecord } from './timezoneAliases';

const UTC_NAME = /^(?:Etc\/)?(?:UTC|UCT|Universal|Zulu|Greenwich|GMT(?:[+-]?0)?)$/;
const FIXED_OFFSET_NAME = /^Etc\/GMT([+-])(\d+)$/;

const cities = new Map<string, string>();

/** "New York" for America/New_York. A deprecated name gives the current city: "Kyiv". */
export function getTimezoneCity(timezone: string): string {
  let city = cities.get(timezone);
  if (city === undefined) {
    city = deriveCity(timezone);
    cities.set(timezone, city);
  }
  return city;
}

function deriveCity(timezone: string): string {
  if (UTC_NAME.test(timezone)) return 'UTC';

  const [, sign, hours] = FIXED_OFFSET_NAME.exec(timezone) ?? [];
  // IANA inverts the sign: Etc/GMT+5 is five hours behind UTC.
  if (sign) return `GMT${sign === '+' ? '-' : '+'}${hours}`;

  const record = findTimezoneRecord(timezone);
  const location = getLocation(timezone);
  const isCurrentLocation = timeZonesNames.some((name) => getLocation(name) === location);
  const asciiCity = record && !isCurrentLocation ? getLocation(record.name) : location;
  const accentedCity = record?.mainCities.find(
    (city) => normalizeSearchText(city) === normalizeSearchText(asciiCity),
  );
  return accentedCity ?? asciiCity;
}

function getLocation(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
