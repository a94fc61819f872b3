import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/session/actions';
import { addDraft, createDraft, selectDrafts } from '@/store/slices/drafts';
import { buildContact, buildPerson } from '@test/factories/contacts';
import { buildSentDrop } from '@test/factories/drops';
import { createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import { fillField, pressButton, renderScreen } from '@test/renderApp';

const ASHA = buildContact({ birthday: { month: 3, day: 19 } });

beforeEach(() => mockServer.setItems('GET /contacts/birthdays', [ASHA]));

async function waitForDrafts(store) {
  await screen.findByText('Where to?');
  return selectDrafts(store.getState());
}

describe('a tap on a birthday', () => {
  test('starts a birthday card for the morning of the day', async () => {
    const { getStore } = await renderScreen('Home');

    await pressButton(/^Birthday Drop for Asha/);

    expect(await waitForDrafts(getStore())).toMatchObject([
      {
        recipient: { name: 'Asha Patel', phone: ASHA.phone },
        templateId: 'make-a-wish',
        deliverAt: '2027-03-19T09:00:00.000Z',
      },
    ]);
  });

  test('delivers now on the day itself', async () => {
    mockServer.setItems('GET /contacts/birthdays', [{ ...ASHA, birthday: { month: 3, day: 10 } }]);
    const { getStore } = await renderScreen('Home');

    await pressButton(/^Birthday Drop for Asha/);

    expect(await waitForDrafts(getStore())).toMatchObject([{ deliverAt: null }]);
  });

  test('resumes the draft for that birthday', async () => {
    const recipient = { name: 'Asha', phone: ASHA.phone, email: null };
    const draft = createDraft({ recipient, deliverAt: '2027-03-19T18:00:00Z' });
    const actions = [addDraft({ ...draft, isEdited: true })];
    const { getStore } = await renderScreen('Home', undefined, { actions });

    await pressButton(/^Birthday Drop for Asha/);

    expect(await waitForDrafts(getStore())).toMatchObject([{ id: draft.id }]);
  });

  test('first asks for a missing address', async () => {
    mockServer.setItems('GET /contacts/birthdays', [{ ...ASHA, phone: null }]);
    mockServer.setResponse('PUT /contacts/:id', ({ body }) => buildContact(body));
    const { getStore } = await renderScreen('Home');

    await pressButton(/^Birthday Drop for Asha/);
    await fillField('Email', 'asha@example.com');
    await pressButton('Save');

    expect(await waitForDrafts(getStore())).toMatchObject([
      { recipient: { email: 'asha@example.com' } },
    ]);
  });
});

describe('the list', () => {
  test('includes every page of the response', async () => {
    mockServer.setResponse('GET /contacts/birthdays', ({ params }) =>
      params.has('cursor') ? { items: [ASHA], nextCursor: null } : { items: [], nextCursor: '2' },
    );
    await renderScreen('Birthdays');

    expect(await screen.findByText('Asha Patel')).toBeVisible();
  });

  test.each([
    ['Today · Drop sent', 10, { status: 'opened', sentAt: '2027-03-10T09:00:00Z' }],
    ['Friday · Drop scheduled', 12, { status: 'scheduled', deliverAt: '2027-03-12T09:00:00Z' }],
  ])('marks a birthday that has a Drop as %j', async (expected, day, fields) => {
    mockServer.setItems('GET /contacts/birthdays', [{ ...ASHA, birthday: { month: 3, day } }]);
    mockServer.setItems('GET /drops', [
      buildSentDrop({ recipientPhone: ASHA.phone, sentAt: null, ...fields }),
    ]);
    await renderScreen('Birthdays');

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('keeps a typed birthday that could not be saved', async () => {
    mockServer.setUnreachable('PUT /contacts/:id');
    await renderScreen('Birthdays');

    await pressButton('New birthday');
    await fillField('Name', 'Nana');
    await fillField('Birthday', '29 Feb');
    await pressButton('Save');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(screen.getByLabelText('Birthday')).toHaveDisplayValue('29 Feb');
  });

  test('imports a large address book in batches of one import', async () => {
    const services = createFakeServices();
    const people = Array.from({ length: 1001 }, (_, index) =>
      buildPerson(null, `friend${index}@example.com`),
    );
    services.contacts.readAddressBook.mockResolvedValue({ people, isLimited: false });
    mockServer.setResponse('POST /contacts/imports/:id', ({ body }) => ({
      importedCount: body.entries.length,
    }));
    await renderScreen('Birthdays', undefined, { services });

    await pressButton('Import from contacts');
    await pressButton('Import');

    expect(await screen.findByText('1,001 contacts imported')).toBeOnTheScreen();
    const [first, second] = mockServer.listRequests('POST /contacts/imports/:id');
    expect(second.route).toBe(first.route);
  });
});

describe('reminders', () => {
  test('are planned at launch without a prompt', async () => {
    const { reminders } = (await renderScreen('Home')).services;
    await screen.findByText('Asha Patel');

    expect(reminders.replaceReminders.mock.lastCall[0]).toHaveLength(1);
    expect(reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('are scheduled when the user grants the permission', async () => {
    const { reminders } = (await renderScreen('Birthdays')).services;
    await screen.findByText('Remind me');
    reminders.replaceReminders.mockClear();

    await pressButton(/Remind me/);

    await screen.findByText('Reminders are on');
    expect(reminders.replaceReminders.mock.lastCall[0]).toHaveLength(1);
  });

  test('open Birthdays when one launched the app', async () => {
    const services = createFakeServices();
    services.reminders.subscribeToTaps.mockImplementationOnce((onTap) => onTap());

    await renderScreen('Home', undefined, { services });

    expect(await screen.findByText('Up next: Asha')).toBeVisible();
  });

  test.each([false, true])('are cleared at sign-out with isForced=%s', async (isForced) => {
    const { services, getStore } = await renderScreen('Home');
    await screen.findByText('Asha Patel');

    await act(() => getStore().dispatch(signOut({ isForced })));

    await waitFor(() => expect(services.reminders.clearReminders).toHaveBeenCalled());
  });
});
