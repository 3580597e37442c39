import { weakMapMemoize } from '@reduxjs/toolkit';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

/** Zones with the same rules today, for the names that tzdb groups with no other. */
const EQUIVALENT_ZONES: Record<string, string[]> = {
  'America/Ciudad_Juarez': ['America/Denver'],
  'Etc/UTC': ['UTC'],
};

function listEquivalentZones(timeZone: string): string[] {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  return EQUIVALENT_ZONES[timeZone] ?? (zone ? [zone.name, ...zone.group] : []);
}

/** Returns undefined when this phone rejects the name `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return undefined;
  }
}

/**
 * `timeZone` can come from another phone. Older phones reject recent names, and Hermes on iOS
 * rejects the aliases that iOS does not list.
 */
export const getZoneFormatter = weakMapMemoize((timeZone: string) => {
  const formatter =
    createFormatter(timeZone) ??
    listEquivalentZones(timeZone).map(createFormatter).find(Boolean);
  if (!formatter) {
    throw new RangeError(`timeZone ${timeZone} is not supported`);
  }
  return formatter;
});
