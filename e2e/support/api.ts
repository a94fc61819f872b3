/** Sets up test data through the HTTP API. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from './servers';

export const PIZZERIA_ID = 'starter:naples-da-michele';
export const DELI_ID = 'starter:new-york-katzs-delicatessen';
export const JAZZ_CLUB_ID = 'starter:new-york-blue-note';
export const CHARITY_ID = 'starter:new-york-city-harvest';
/** The development seed enrols this place as a partner venue. */
export const PARTNER_VENUE_ID = 'starter:new-york-joes-pizza';

export interface TestUser {
  id: string;
  token: string;
  phone: string;
}

export async function callApi(user: TestUser | null, method: string, path: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : undefined;
}

export async function listItems(user: TestUser, path: string) {
  return (await callApi(user, 'GET', path)).items;
}

function createUser(fields = {}): Promise<TestUser> {
  return callApi(null, 'POST', '/dev/users', fields);
}

/** Sam Rivera: verified, with a balance of 100.00. */
export function createSender(fields = {}) {
  return createUser({
    displayName: 'Sam Rivera',
    balanceCents: 10_000,
    kycStatus: 'verified',
    ...fields,
  });
}

export function createRecipient(fields = {}) {
  return createUser({ displayName: 'Maya Rossi', ...fields });
}

export function createDraft(sender: TestUser, fields = {}) {
  const block = { type: 'text', text: 'Happy birthday, Maya!', textStyle: 'headline' };
  return callApi(sender, 'PUT', `/drops/${randomUUID()}`, {
    revision: 0,
    recipientName: 'Maya Rossi',
    recipientPhone: '+12025550199',
    placeId: PIZZERIA_ID,
    amountCents: 2500,
    pages: [{ id: randomUUID(), paperColor: 'orange', blocks: [block] }],
    ...fields,
  });
}

export async function createSentDrop(
  sender: TestUser,
  recipient: { phone: string | null },
  fields = {},
) {
  const { id, revision } = await createDraft(sender, {
    recipientPhone: recipient.phone,
    ...fields,
  });
  return callApi(sender, 'POST', `/drops/${id}/send`, { revision });
}

/** Returns the recipient's view of the Drop. */
export async function createOpenedDrop(sender: TestUser, recipient: TestUser, fields = {}) {
  const { id } = await createSentDrop(sender, recipient, fields);
  return callApi(recipient, 'POST', `/drops/${id}/open`);
}

/** Returns the texts of the fake messages to `address`, newest first. */
export async function listMessages(address: string): Promise<string[]> {
  const { items } = await callApi(
    null,
    'GET',
    `/dev/messages?address=${encodeURIComponent(address)}`,
  );
  return items.map((message) => message.text);
}

export async function readLatestCode(address: string) {
  const messages = await listMessages(address);
  return messages.join('\n').match(/code is (\d{6})/)[1];
}

export function advanceServerClock(advanceSeconds: number) {
  return callApi(null, 'POST', '/dev/clock', { advanceSeconds });
}
