import { screen } from '@testing-library/react-native';

import { createDraft } from '@/store/slices/drafts';
import { buildWallet } from '@test/factories/wallet';
import { mockServer } from '@test/mockServer';
import { fillField, pressButton, renderDraftScreen, setNetworkConnected } from '@test/renderApp';

function setWallet(fields) {
  mockServer.setResponse('GET /wallet', buildWallet(fields));
}

async function renderAmountStep() {
  const params = { returnsToReview: true };
  const { getDraft } = await renderDraftScreen('Amount', createDraft(), { params });
  return { getSavedCents: () => getDraft().amountCents };
}

beforeEach(() => {
  setWallet({});
  mockServer.setItems('GET /wallet/bank-links', []);
});

test('saves the keypad’s amount in cents', async () => {
  const { getSavedCents } = await renderAmountStep();

  for (const key of ['1', '9', 'Decimal point', '9', '8', 'Delete', '9', 'Save']) {
    await pressButton(key);
  }

  expect(getSavedCents()).toBe(1999);
});

test('keeps the system keyboard closed', async () => {
  await renderAmountStep();

  expect(await screen.findByLabelText('Amount')).toHaveProp('inputMode', 'none');
});

test('replaces a quick amount with the next key', async () => {
  await renderAmountStep();

  await pressButton('$25');
  await pressButton('7');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$7');
});

test('rejects an amount below the minimum', async () => {
  const { getSavedCents } = await renderAmountStep();

  await fillField('Amount', '4.99');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('A Drop holds at least $5.');
  expect(getSavedCents()).toBeNull();
});

test('prefills Add funds with the shortfall', async () => {
  setWallet({ balanceCents: 2000 });
  await renderAmountStep();

  await fillField('Amount', '30,50');
  await pressButton('Add funds');

  expect(await screen.findByRole('button', { name: 'Add $10.50' })).toBeVisible();
});

test('continues when a pending top-up covers the shortfall', async () => {
  setWallet({ balanceCents: 0, pendingCents: 4000, pendingExpectedAt: '2027-03-12T12:00:00Z' });
  const { getSavedCents } = await renderAmountStep();

  await fillField('Amount', '30');
  await screen.findByText('+$40 due by Fri, Mar 12');
  await pressButton('Save');

  expect(getSavedCents()).toBe(3000);
});

test('continues offline despite a shortfall', async () => {
  setWallet({ balanceCents: 2000 });
  const { getSavedCents } = await renderAmountStep();
  await fillField('Amount', '30');
  await screen.findByText('You’re $10.00 short');

  await setNetworkConnected(false);
  await pressButton('Save');

  expect(getSavedCents()).toBe(3000);
});
