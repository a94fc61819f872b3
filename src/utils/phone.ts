import { getLocales } from 'expo-localization';
import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { removeInvisibleCharacters } from './text';

const DEFAULT_REGION = 'US';

/** Returns `text` in E.164, or null. A number without a country code is read in `region`. */
export function parsePhone(text: string, region: CountryCode): string | null {
  const number = parsePhoneNumberFromString(
    removeInvisibleCharacters(text).normalize('NFKC'),
    region,
  );
  return number?.isPossible() ? number.number : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function getPhoneRegion(phone: string): CountryCode | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

export function isUsPhone(phone: string): boolean {
  return getPhoneRegion(phone) === 'US';
}

export function getDeviceRegion(): CountryCode {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_REGION;
}
