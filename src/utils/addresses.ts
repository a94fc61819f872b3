/** An address is a phone number in E.164 or an e-mail address in lower case. */
import type { CountryCode } from 'libphonenumber-js';

import type { Profile } from '@/store/api/generated';

import { emailField } from './formFields';
import { formatPhone, getDeviceRegion, getPhoneRegion, parsePhone } from './phone';
import type { Recipient } from './recipients';

/** Finds the address in `Maya <maya@example.com>` and `mailto:maya@example.com`. */
const EMAIL_DELIMITERS = /[<>]|mailto:/;

export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

/** Returns the one address in `text`, or null. A national number is read in `region`. */
export function parseAddress(text: string, region: CountryCode): string | null {
  if (!isEmailAddress(text)) {
    return parsePhone(text, region);
  }
  const candidates = text.split(EMAIL_DELIMITERS).filter(isEmailAddress);
  return candidates.length === 1 ? (emailField.safeParse(candidates[0]).data ?? null) : null;
}

export function formatAddress(address: string): string {
  return isEmailAddress(address) ? address : formatPhone(address);
}

export function createRecipient(name: string | null, address: string): Recipient {
  return isEmailAddress(address)
    ? { name, phone: null, email: address }
    : { name, phone: address, email: null };
}

export function listAddresses({ phone, email }: Pick<Recipient, 'phone' | 'email'>): string[] {
  return [phone, email].filter((address) => address !== null);
}

export function isOwnAddress(address: string, profile: Profile): boolean {
  return address === profile.phone || address === profile.email;
}

export function getUserRegion(profile: Profile): CountryCode {
  return getPhoneRegion(profile.phone) ?? getDeviceRegion();
}
