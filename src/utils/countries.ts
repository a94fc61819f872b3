// Hermes has no Intl.DisplayNames.
import { countries, type TCountryCode } from 'countries-list';
import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js';

import { normalizeForSearch } from './text';

export interface Country {
  region: CountryCode;
  name: string;
  callingCode: string;
}

export function getCountryName(region: string): string {
  return region in countries ? countries[region as TCountryCode].name : region;
}

export function searchCountries(query: string): Country[] {
  const normalizedQuery = normalizeForSearch(query);
  const collator = new Intl.Collator('en');
  return getCountries()
    .map((region) => ({
      region,
      name: getCountryName(region),
      callingCode: `+${getCountryCallingCode(region)}`,
    }))
    .filter((country) =>
      Object.values(country).some((term) => normalizeForSearch(term).includes(normalizedQuery)),
    )
    .sort((first, second) => collator.compare(first.name, second.name));
}
