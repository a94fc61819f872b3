import { act, screen } from '@testing-library/react-native';

import { createDraft, updateDraft } from '@/store/slices/drafts';
import { enqueueUpload } from '@/store/uploads/thunks';
import { buildDraftContent, buildDraftPage, LOCAL_PHOTO } from '@test/factories/draftContent';
import { buildWallet } from '@test/factories/wallet';
import { mockDraftRoutes } from '@test/mockDraftRoutes';
import { mockServer } from '@test/mockServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderDraftScreen,
  setNetworkConnected,
} from '@test/renderApp';

let server: ReturnType<typeof mockDraftRoutes>;

async function renderReview(fields = {}) {
  const draft = { ...createDraft(buildDraftContent(fields)), isEdited: true };
  const { getStore } = await renderDraftScreen('Review', draft);
  await screen.findByText('Ready to send?');
  await advanceTime(100);
  return { draftId: draft.id, dispatch: getStore().dispatch };
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send $25.00' });
}

beforeEach(() => {
  server = mockDraftRoutes();
  mockServer.setResponse('GET /wallet', buildWallet({ balanceCents: 10_000 }));
});

test('shows how the gift is redeemed', async () => {
  await renderReview();

  expect(screen.getByText('Maya checks in there to get it')).toBeVisible();
});

test('shows the balance that remains after Send', async () => {
  await renderReview();

  expect(screen.getByText('No fee · $75.00 left in your wallet')).toBeVisible();
});

test('shows the reason for a negative balance', async () => {
  mockServer.setResponse('GET /wallet', buildWallet({ balanceCents: -1500 }));

  await renderReview();

  expect(screen.getByText('Your bank returned a top-up')).toBeVisible();
});

test('Send leads to the confirmation, and then to Sent', async () => {
  await renderReview();
  await pressButton('Send $25.00');
  expect(await screen.findByText('On its way to Maya')).toBeVisible();

  await pressButton('Done');
  expect(await screen.findByRole('tab', { name: /^Sent/ })).toBeSelected();
});

test('leaves out unfilled prompts and says so', async () => {
  const pages = [
    buildDraftPage({ type: 'text', text: 'Hello' }, { type: 'photo', prompt: 'A photo of you' }),
    buildDraftPage({ type: 'text', prompt: 'A memory' }),
  ];
  await renderReview({ pages });
  expect(screen.getByText('2 empty prompts left out')).toBeVisible();
  expect(screen.getByRole('button', { name: 'View 1 page' })).toBeVisible();
});

test('explains payouts for a number outside the US', async () => {
  await renderReview({ recipient: { name: null, phone: '+14165550142', email: null } });
  expect(screen.getByText('This isn’t a US number')).toBeVisible();
});

test('a failed upload disables Send until Retry succeeds', async () => {
  mockServer.setError('POST /media', 413, 'media_quota_exceeded');
  const { draftId, dispatch } = await renderReview();
  await act(async () => {
    const mediaId = await dispatch(enqueueUpload(LOCAL_PHOTO));
    dispatch(updateDraft(draftId, { pages: [buildDraftPage({ type: 'photo', mediaId })] }));
  });
  expect(await screen.findByText(/Your drafts hold 2 GB already/)).toBeVisible();
  expect(getSendButton()).toBeDisabled();

  mockServer.setResponse('POST /media', { offset: 1000, uploadState: 'done' });
  await pressButton('Retry');
  await advanceTime(100);
  expect(getSendButton()).toBeEnabled();
});

test('the server’s refusal is shown until the draft is edited', async () => {
  mockServer.setError('POST /drops/:id/send', 422, 'self_recipient');
  const { draftId, dispatch } = await renderReview();
  await pressButton('Send $25.00');
  expect(await screen.findByRole('alert')).toHaveTextContent(/That’s you/);

  const recipient = { name: null, phone: null, email: 'maya@example.com' };
  await act(() => dispatch(updateDraft(draftId, { recipient })));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a skipped delivery time moves forward, in the place’s zone', async () => {
  await renderReview();
  await pressButton(/^Change delivery/);
  await fillField('Delivery day', '2027-03-28');
  await fillField('Delivery time', '02:30');
  expect(screen.getByText('They skip that time, so it arrives at 3:30.')).toBeVisible();

  await pressButton('Set delivery time');
  await pressButton('Schedule $25.00');
  expect(await screen.findByText('Sun, Mar 28 at 3:30, Rome time')).toBeVisible();
});

test('saves an edit within 10 seconds', async () => {
  const { draftId, dispatch } = await renderReview();
  await act(() => dispatch(updateDraft(draftId, { amountCents: 3000 })));
  await advanceTime(10_000);
  expect(server.listDrops('draft')).toMatchObject([{ amountCents: 3000 }]);
});

test('saves an edit on leaving', async () => {
  const { draftId, dispatch } = await renderReview();
  await act(() => dispatch(updateDraft(draftId, { amountCents: 3000 })));
  await pressButton(/^Change amount/);
  await advanceTime(100);
  expect(server.listDrops('draft')).toMatchObject([{ amountCents: 3000 }]);
});

test.each([
  ['sendElsewhere', 'This Drop has been sent'],
  ['deleteElsewhere', 'This draft is gone'],
])('after %s, the screen says "%s"', async (actionName, expectedTitle) => {
  const { draftId } = await renderReview();
  await setNetworkConnected(false);
  server[actionName](draftId);
  await setNetworkConnected(true);
  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('Home deletes a draft after a confirmation', async () => {
  await renderReview();
  await pressButton('Back');
  await pressButton('Delete draft: For Maya · $25');
  await pressButton('Delete draft');
  await advanceTime(100);
  expect(screen.getByText('No drafts yet')).toBeVisible();
  expect(server.listDrops('draft')).toEqual([]);
});
