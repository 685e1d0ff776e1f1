import zones from '@vvo/tzdb/raw-time-zones.json';

// Hermes cannot list its zones, and no engine knows their countries or cities.

/** "America/New York" */
export function formatZone(name: string): string {
  return name.replaceAll('_', ' ');
}

/** The device's zone, by the name that the list has for it: an engine may say Calcutta for Kolkata. */
export function deviceZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return zones.find(({ group }) => group.includes(timeZone))?.name ?? timeZone;
}

/** Every zone with the words that people would search for, after `current`. */
export function zoneOptions(current: string): { value: string; label: string; detail?: string }[] {
  const details = new Map(
    zones.map(({ name, countryName, mainCities, abbreviation, dstAbbreviation }) => {
      const abbreviations = [abbreviation, dstAbbreviation].filter(Boolean).join('/');
      return [name, [countryName, mainCities.join(', '), abbreviations].filter(Boolean).join(' · ')];
    }),
  );
  const names = new Set([current, ...[...details.keys()].sort(), 'UTC']);
  return [...names].map((name) => ({ value: name, label: formatZone(name), detail: details.get(name) }));
}
