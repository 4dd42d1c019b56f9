import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

const supportedNames = new Map<string, string>();

/** Finds the database record that lists `timezone` under a current or a deprecated name. */
export function findTimezoneRecord(timezone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((record) => record.name === timezone) ??
    rawTimeZones.find((record) => record.group.includes(timezone))
  );
}

/**
 * Returns a name that this runtime's `Intl` accepts for `timezone`: the name itself, an alias
 * (Asia/Calcutta for Asia/Kolkata) or a zone with the same rules. The result is "UTC" when there is
 * none, so that another user's profile cannot make a screen throw.
 */
export function resolveTimezone(timezone: string): string {
  let name = supportedNames.get(timezone);
  if (name === undefined) {
    name = isSupportedTimezone(timezone)
      ? timezone
      : (listEquivalentNames(timezone).find(isSupportedTimezone) ?? 'UTC');
    supportedNames.set(timezone, name);
  }
  return name;
}

function listEquivalentNames(timezone: string): string[] {
  const record = findTimezoneRecord(timezone);
  if (!record) return [];
  const equivalentRecords = rawTimeZones.filter(
    (other) =>
      other.alternativeName === record.alternativeName &&
      other.rawOffsetInMinutes === record.rawOffsetInMinutes &&
      other.dstAbbreviation === record.dstAbbreviation,
  );
  return [...record.group, ...equivalentRecords.map((other) => other.name)];
}

function isSupportedTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    // `Intl` has no other way to report an unknown `timeZone` on Hermes.
    return false;
  }
}
