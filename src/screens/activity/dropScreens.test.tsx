import { act, screen, waitFor } from '@testing-library/react-native';

import { buildReceivedDrop, buildSentDrop, DROP_ID } from '@test/factories/drops';
import { OTHER_USER_ID, USER_ID } from '@test/factories/profile';
import { mockServer } from '@test/mockServer';
import { getLatestSocket } from '@test/mocks/webSocket';
import { fillField, pressButton, renderDropScreen, setNetworkConnected } from '@test/renderApp';

const CREATE_REPLY = 'POST /drops/:id/replies';
const LIST_REPLIES = 'GET /drops/:id/replies';

function buildReply(text, fields = {}) {
  return {
    id: text,
    dropId: DROP_ID,
    authorId: OTHER_USER_ID,
    kind: 'text',
    text,
    createdAt: '2027-03-10T11:00:00Z',
    ...fields,
  };
}

describe('Drop detail', () => {
  test('shows why a cancellation was refused', async () => {
    mockServer.setError('POST /drops/:id/cancel', 409, 'invalid_drop_status');
    await renderDropScreen('DropDetail', buildSentDrop());

    await pressButton('Cancel and refund $45.00');
    await pressButton('Cancel the Drop');

    expect(await screen.findByText(/Too late/)).toBeVisible();
  });

  test('shares the invite link', async () => {
    const drop = buildSentDrop();
    const { services } = await renderDropScreen('DropDetail', drop);

    await pressButton(/Share the link/);

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(drop.inviteUrl));
  });

  test('refuses report details over 1,000 characters', async () => {
    await renderDropScreen('DropDetail', buildReceivedDrop());
    await pressButton('Report or block');
    await pressButton(/Report this Drop/);
    await fillField('Anything to add? (optional)', 'a'.repeat(1001));
    await pressButton('Send report');

    expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
  });

  test('a wrong number leads to the Recipient step of a copy', async () => {
    mockServer.setResponse('POST /drops/:id/copy', ({ body }) =>
      buildSentDrop({ id: body.id, status: 'draft', recipientPhone: null }),
    );
    await renderDropScreen('DropDetail', buildSentDrop());

    await pressButton(/Wrong number/);
    await pressButton('Cancel and start a draft');

    expect(await screen.findByText('Who’s it for?')).toBeVisible();
  });
});

describe('Thread', () => {
  beforeEach(() => mockServer.setItems(LIST_REPLIES, []));

  async function sendText(text) {
    await fillField('Write back', text);
    await pressButton('Send reply');
  }

  test('shows a reply that a live event announces', async () => {
    await renderDropScreen('Thread', buildReceivedDrop());
    await screen.findByText('Say thank you');

    mockServer.setItems(LIST_REPLIES, [buildReply('Enjoy!')]);
    await act(() => getLatestSocket().receiveEvent('reply_created'));

    expect(await screen.findByText('Enjoy!')).toBeOnTheScreen();
  });

  test('Retry repeats the id of the failed reply', async () => {
    mockServer.setUnreachable(CREATE_REPLY);
    await renderDropScreen('Thread', buildReceivedDrop());
    await sendText('Thanks!');

    await pressButton('Retry');

    await waitFor(() => expect(mockServer.listRequests(CREATE_REPLY)).toHaveLength(2));
    const [firstRequest, secondRequest] = mockServer.listRequests(CREATE_REPLY);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('a reply written offline is posted on reconnection', async () => {
    mockServer.setResponse(CREATE_REPLY, ({ body }) =>
      buildReply(body.text, { id: body.id, authorId: USER_ID }),
    );
    await renderDropScreen('Thread', buildReceivedDrop());
    await screen.findByText('Say thank you');
    await setNetworkConnected(false);
    await sendText('Thanks!');
    await screen.findByText('Waiting for a connection');

    await setNetworkConnected(true);

    await waitFor(() => expect(mockServer.listRequests(CREATE_REPLY)).toHaveLength(1));
  });

  test('text over 1,000 code points cannot be sent', async () => {
    await renderDropScreen('Thread', buildReceivedDrop());

    await fillField('Write back', '🎁'.repeat(1001));

    expect(screen.getByText('That’s 1 character too long.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  test('marks unread replies as read', async () => {
    await renderDropScreen('Thread', buildReceivedDrop({ unreadReplyCount: 1 }));

    await waitFor(() => expect(mockServer.listRequests(`${CREATE_REPLY}/read`)).toHaveLength(1));
  });
});
