import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/profile';
import { BANK_LINK, buildTransfer, buildWallet } from '@test/factories/wallet';
import { mockServer } from '@test/mockServer';
import { fillField, pressButton, renderScreen } from '@test/renderApp';

const HOSTED_URL = 'https://provider.example.com/page';
const CREATE_TOPUP = 'POST /wallet/topups';
const COMPLETE_TOPUP = 'POST /wallet/topups/:id/complete';
const CREATE_WITHDRAWAL = 'POST /wallet/withdrawals';

function setWallet(fields) {
  mockServer.setResponse('GET /wallet', buildWallet({ legalName: 'Samuel Rivera', ...fields }));
}

function listBodies(route) {
  return mockServer.listRequests(route).map((request) => request.body);
}

beforeEach(() => {
  setWallet({});
  mockServer.setItems('GET /wallet/bank-links', [BANK_LINK]);
});

describe('card top-up', () => {
  beforeEach(() => {
    mockServer.setResponse(CREATE_TOPUP, ({ body }) =>
      buildTransfer({ id: body.id, status: 'awaiting_payment', hostedUrl: HOSTED_URL }),
    );
    mockServer.setResponse(COMPLETE_TOPUP, buildTransfer());
  });

  async function submitCardTopup() {
    const app = await renderScreen('AddFunds', { shortfallCents: 2500 });
    await pressButton('Add $25.00');
    return app;
  }

  test('makes one transfer for a double tap', async () => {
    const { services } = await renderScreen('AddFunds', { shortfallCents: 2500 });
    const button = await screen.findByRole('button', { name: 'Add $25.00' });

    // One act() delivers both taps before the button is disabled.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
    await screen.findByText('Funds added');

    expect(listBodies(CREATE_TOPUP)).toMatchObject([{ method: 'card', amountCents: 2500 }]);
    expect(services.hostedPages.openPage.mock.calls).toEqual([[HOSTED_URL]]);
  });

  test('reuses the id after a lost response', async () => {
    mockServer.setUnreachable(CREATE_TOPUP);
    await submitCardTopup();
    await screen.findByText('No connection');

    mockServer.setResponse(CREATE_TOPUP, buildTransfer());
    await pressButton('Retry');
    await screen.findByText('Funds added');

    const [first, second] = listBodies(CREATE_TOPUP);
    expect(second.id).toBe(first.id);
  });

  test('uses a new id once the server reports a conflict', async () => {
    mockServer.setError(CREATE_TOPUP, 409, 'transfer_conflict');
    await submitCardTopup();
    await screen.findByText(/already started/);

    mockServer.setResponse(CREATE_TOPUP, buildTransfer());
    await pressButton('Add $25.00');
    await screen.findByText('Funds added');

    const [first, second] = listBodies(CREATE_TOPUP);
    expect(second.id).not.toBe(first.id);
  });

  test('repeats only the completion after its response is lost', async () => {
    mockServer.setUnreachable(COMPLETE_TOPUP);
    const { services } = await submitCardTopup();
    await screen.findByText('No connection');

    mockServer.setResponse(COMPLETE_TOPUP, buildTransfer());
    await pressButton('Retry');
    await screen.findByText('Funds added');

    expect(services.hostedPages.openPage).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['declined', 'Payment declined'],
    ['abandoned', 'Payment not finished'],
  ])('uses a new id after a payment is %s', async (failureReason, expectedTitle) => {
    mockServer.setResponse(COMPLETE_TOPUP, buildTransfer({ status: 'failed', failureReason }));
    await submitCardTopup();

    await pressButton('Try again');
    await pressButton('Add $25.00');
    await screen.findByText(expectedTitle);

    const [first, second] = listBodies(CREATE_TOPUP);
    expect(second.id).not.toBe(first.id);
  });

  test('completes the top-up if the browser fails to open', async () => {
    const { services } = await renderScreen('AddFunds', { shortfallCents: 2500 });
    services.hostedPages.openPage.mockRejectedValue(new Error('No matching browser activity.'));
    mockServer.setResponse(
      COMPLETE_TOPUP,
      buildTransfer({ status: 'failed', failureReason: 'abandoned' }),
    );

    await pressButton('Add $25.00');

    expect(await screen.findByText('Payment not finished')).toBeVisible();
  });

  test('shows the reason for a refusal', async () => {
    mockServer.setError(CREATE_TOPUP, 403, 'topup_limit_exceeded');
    await submitCardTopup();

    expect(await screen.findByRole('alert')).toHaveTextContent(/you can add in 24 hours/);
  });

  test('is hidden if the server does not support cards', async () => {
    setWallet({ fundingMethods: ['bank'] });
    await renderScreen('AddFunds');

    expect(await screen.findByRole('button', { name: /Harbor Bank/ })).toBeSelected();
    expect(screen.queryByText('Debit or credit card')).toBeNull();
  });
});

describe('bank top-up', () => {
  beforeEach(async () => {
    mockServer.setResponse(
      CREATE_TOPUP,
      buildTransfer({ method: 'bank', status: 'pending', expectedAt: '2027-03-15T12:00:00Z' }),
    );
    await renderScreen('AddFunds', { shortfallCents: 2500 });
    await pressButton(/Harbor Bank/);
    await pressButton('Add $25.00');
  });

  test('requires the debit consent', async () => {
    await pressButton('Confirm');

    expect(await screen.findByText('Tick the box to allow this debit.')).toBeVisible();
    expect(listBodies(CREATE_TOPUP)).toEqual([]);
  });

  test('asks for the consent again after the amount changes', async () => {
    await fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Close');

    await pressButton('$100');
    await pressButton('Add $100.00');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('says when the money will be spendable', async () => {
    await fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Confirm');

    expect(await screen.findByText(/spend it by Mon, Mar 15/)).toBeVisible();
  });
});

describe('withdrawal', () => {
  async function submitWithdrawal(destination) {
    await renderScreen('Withdraw');
    await pressButton('All');
    await pressButton(destination);
    await pressButton('Withdraw $100.00');
    await fillField('Legal name', 'Samuel J. Rivera');
    await pressButton('Confirm');
  }

  test('requests a manual payout without a US bank', async () => {
    mockServer.setResponse(
      CREATE_WITHDRAWAL,
      buildTransfer({ kind: 'withdrawal', method: 'manual', status: 'pending' }),
    );

    await submitWithdrawal(/No US bank/);

    expect(await screen.findByText('Payout requested')).toBeVisible();
    expect(listBodies(CREATE_WITHDRAWAL)).toMatchObject([
      { method: 'manual', amountCents: 10_000, legalName: 'Samuel J. Rivera' },
    ]);
  });

  test('repeats the same request after a lost response has emptied the wallet', async () => {
    mockServer.setResponse(CREATE_WITHDRAWAL, () => {
      setWallet({ balanceCents: 0 });
      throw new TypeError('Network request failed');
    });
    await submitWithdrawal(/Harbor Bank/);
    await screen.findByText('Balance $0.00', { includeHiddenElements: true });

    mockServer.setResponse(CREATE_WITHDRAWAL, buildTransfer({ kind: 'withdrawal' }));
    await pressButton('Retry');
    await screen.findByText('Money sent');

    const [first, second] = listBodies(CREATE_WITHDRAWAL);
    expect(second).toEqual(first);
  });

  test('returns from Identity check with its input kept', async () => {
    mockServer.setResponse('GET /me', buildProfile({ kycStatus: 'pending' }));
    mockServer.setError(CREATE_WITHDRAWAL, 403, 'identity_required');
    await submitWithdrawal(/Harbor Bank/);

    await pressButton('Go back for now');

    expect(await screen.findByRole('heading', { name: 'Withdraw $100.00' })).toBeVisible();
    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Samuel J. Rivera');
  });
});
