import type { Page } from '@playwright/test';

import { fillField, tapButton } from './actions';
import { openYourCards } from './drops';
import { chooseTypedRecipient } from './recipients';

export const DELI_POSITION = { latitude: 40.7223, longitude: -73.9874, accuracy: 10 };
/** About 400 m from the deli. */
export const NEARBY_POSITION = { ...DELI_POSITION, latitude: 40.7259 };
/** About 8 km from the deli. */
export const DISTANT_POSITION = { ...DELI_POSITION, latitude: 40.7947 };

/** Returns the `openApp` options of a device that has granted location access. */
export function buildLocationOptions(geolocation: typeof DELI_POSITION) {
  return { permissions: ['geolocation'], geolocation };
}

export async function openPlaceStep(page: Page, recipientPhone = '+12025550199') {
  await tapButton(page, 'New Drop');
  await chooseTypedRecipient(page, recipientPhone, 'Maya Rossi');
}

export async function chooseCity(page: Page, name: string, countryName: string) {
  await fillField(page, 'City or town', name);
  await tapButton(page, `${name} ${countryName}`);
}

export async function openGiftMap(page: Page) {
  await openYourCards(page);
  await tapButton(page, 'Gift map');
}

/** Opens the Redeem screen of the user's only unredeemed gift. */
export async function openRedeemScreen(page: Page) {
  await openGiftMap(page);
  await tapButton(page, /^Map pin/);
  await tapButton(page, 'Redeem at place');
}
