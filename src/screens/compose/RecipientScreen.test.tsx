import { screen } from '@testing-library/react-native';

import { createDraft } from '@/store/slices/drafts';
import { buildContact, buildPerson, buildRecentRecipient } from '@test/factories/contacts';
import { createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import { fillField, pressButton, renderDraftScreen } from '@test/renderApp';

const ADDRESS_LABEL = 'Name, phone or email';
const MAYA = { name: 'Maya Rossi', phone: '+12025550142', email: null };
const CHLOE = buildPerson('Chloé Martin', '(202) 555-0134', 'chloe@example.com');

async function renderRecipientStep({
  permission = 'granted',
  isLimited = false,
  people = [CHLOE],
} = {}) {
  const services = createFakeServices();
  services.contacts.getPermission.mockResolvedValue(permission);
  services.contacts.readAddressBook.mockResolvedValue({ people, isLimited });
  const { getDraft } = await renderDraftScreen('Recipient', createDraft(), { services });

  async function waitForRecipient() {
    await screen.findByText('Where to?');
    return getDraft().recipient;
  }

  return { services, waitForRecipient };
}

test('saves a typed number with its name', async () => {
  const { waitForRecipient } = await renderRecipientStep();

  await fillField(ADDRESS_LABEL, '(202) 555-0142');
  await fillField('Their name (optional)', ' Maya Rossi ');
  await pressButton('Continue');

  expect(await waitForRecipient()).toEqual(MAYA);
});

test('names a typed address after the contact who has it', async () => {
  const { waitForRecipient } = await renderRecipientStep();
  await screen.findByText('Chloé Martin');

  await fillField(ADDRESS_LABEL, 'Chloe@Example.com');
  await pressButton('Continue');

  expect((await waitForRecipient()).name).toBe('Chloé Martin');
});

test('refuses the number of the user', async () => {
  await renderRecipientStep();

  await fillField(ADDRESS_LABEL, '202 555 0101');

  expect(screen.getByRole('alert')).toHaveTextContent(/That’s you/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('explains an incomplete number', async () => {
  await renderRecipientStep();

  await fillField(ADDRESS_LABEL, '555-0199');
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/phone number doesn’t look right/);
});

test('chooses a recent recipient', async () => {
  mockServer.setItems('GET /contacts/recent', [buildRecentRecipient()]);
  const { waitForRecipient } = await renderRecipientStep();

  await pressButton('Recent: Maya Rossi');

  expect(await waitForRecipient()).toEqual(MAYA);
});

test('offers a choice among the addresses of a contact', async () => {
  const { waitForRecipient } = await renderRecipientStep();

  await pressButton('Chloé Martin, 1 number · 1 email');
  await pressButton(/chloe@example.com/);

  expect(await waitForRecipient()).toMatchObject({ phone: null, email: 'chloe@example.com' });
});

test('shows a saved contact and its entry on the device as one row', async () => {
  mockServer.setItems('GET /contacts', [buildContact({ birthday: { month: 3, day: 12 } })]);
  await renderRecipientStep({ people: [CHLOE, buildPerson('Asha Patel', '202-555-0118')] });
  await screen.findByText('Chloé Martin');
  await screen.findByText('Birthday Fri');

  expect(screen.getAllByText('Asha Patel')).toHaveLength(1);
});

test('requests the permission only on a tap', async () => {
  const { services } = await renderRecipientStep({ permission: 'undetermined' });
  await screen.findByText('Pick from your contacts');
  expect(services.contacts.requestPermission).not.toHaveBeenCalled();

  await pressButton(/Pick from your contacts/);

  expect(await screen.findByText('Chloé Martin')).toBeVisible();
});

test('links to Settings when the permission is denied', async () => {
  const { services } = await renderRecipientStep({ permission: 'denied' });

  await pressButton(/Contacts are off/);

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('lists the contacts that the user adds to limited access', async () => {
  const { services } = await renderRecipientStep({ isLimited: true, people: [] });
  await screen.findByText('Share more contacts');
  services.contacts.readAddressBook.mockResolvedValue({ people: [CHLOE], isLimited: true });

  await pressButton(/Share more contacts/);

  expect(await screen.findByText('Chloé Martin')).toBeVisible();
});
