import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/session/actions';
import { BANK_LINK, buildTransaction, buildWallet } from '@test/factories/wallet';
import { API_URL, mockServer } from '@test/mockServer';
import { pressButton, renderScreen } from '@test/renderApp';

const STATEMENT = { openingBalanceCents: 0, closingBalanceCents: 7500, transactionCount: 2 };

beforeEach(() => {
  mockServer.setResponse('GET /wallet', buildWallet());
  mockServer.setItems('GET /wallet/bank-links', [BANK_LINK]);
  mockServer.setItems('GET /wallet/transactions', [buildTransaction()]);
  mockServer.setItems('GET /wallet/statements', [
    { ...STATEMENT, month: '2027-03', isPartial: true },
    { ...STATEMENT, month: '2027-02', isPartial: false },
  ]);
});

describe('Wallet tab', () => {
  test('explains a negative balance', async () => {
    mockServer.setResponse('GET /wallet', buildWallet({ balanceCents: -1500 }));
    await renderScreen('Wallet');

    expect(await screen.findByText('−$15.00')).toBeVisible();
    expect(screen.getByText('Your bank returned a top-up')).toBeVisible();
  });

  test('shows what is left of each daily limit', async () => {
    mockServer.setResponse(
      'GET /wallet',
      buildWallet({
        sendLimit: { limitCents: 5000, remainingCents: 2500 },
        topupLimit: { limitCents: 5000, remainingCents: 1050 },
      }),
    );
    await renderScreen('Wallet');

    expect(await screen.findByText(/\$25 to send · \$10\.50 to add/)).toBeVisible();
  });

  test('filters transactions by type and month', async () => {
    await renderScreen('Wallet');

    await pressButton('Gifts');
    await pressButton('Month: All months');
    mockServer.setItems('GET /wallet/transactions', []);
    await pressButton(/February 2027/);
    await screen.findByText('Nothing matches');

    const { params } = mockServer.listRequests('GET /wallet/transactions').at(-1);
    expect(params.getAll('type')).toEqual(['gift_hold', 'redemption_payout']);
    expect(params.get('month')).toBe('2027-02');
  });

  test('loads the next page at the end of the list', async () => {
    mockServer.setResponse('GET /wallet/transactions', ({ params }) =>
      params.get('cursor') === 'page-2'
        ? {
            items: [buildTransaction({ id: 'older', type: 'redemption_payout' })],
            nextCursor: null,
          }
        : { items: [buildTransaction()], nextCursor: 'page-2' },
    );
    await renderScreen('Wallet');

    await fireEvent(await screen.findByText('Gift to Jon'), 'endReached');

    expect(await screen.findByText('Gift from Jon')).toBeVisible();
  });

  test('opens the Drop of a transaction', async () => {
    await renderScreen('Wallet');

    await pressButton(/Gift to Jon/);
    await pressButton('View Drop');

    await waitFor(() => expect(mockServer.listRequests('GET /drops/drop-1')).not.toEqual([]));
  });
});

describe('bank accounts', () => {
  const COMPLETE_LINK = 'POST /wallet/bank-link-sessions/session-1/complete';

  beforeEach(() => {
    mockServer.setResponse('POST /wallet/bank-link-sessions', {
      id: 'session-1',
      hostedUrl: 'https://bank.example.com/link',
    });
  });

  test('reports an abandoned link', async () => {
    mockServer.setResponse(COMPLETE_LINK, { bankLink: null });
    await renderScreen('BankAccounts');

    await pressButton('Link bank');

    expect(await screen.findByText('No bank was linked')).toBeOnTheScreen();
  });

  test('does not repeat the bank login after a lost completion', async () => {
    mockServer.setUnreachable(COMPLETE_LINK);
    const { services } = await renderScreen('BankAccounts');
    await pressButton('Link bank');
    await screen.findByText('No connection');

    mockServer.setResponse(COMPLETE_LINK, { bankLink: BANK_LINK });
    await pressButton('Retry');
    await screen.findByText('Harbor Bank is linked');

    expect(services.hostedPages.openPage).toHaveBeenCalledTimes(1);
  });

  test('removes a bank after confirmation', async () => {
    mockServer.setResponse(`DELETE /wallet/bank-links/${BANK_LINK.id}`, () =>
      mockServer.setItems('GET /wallet/bank-links', []),
    );
    await renderScreen('BankAccounts');

    await pressButton('Remove Harbor Bank ··4821');
    await pressButton('Remove bank');

    expect(await screen.findByText('No bank linked')).toBeVisible();
  });
});

describe('statements', () => {
  test('shares the PDF of the current month so far', async () => {
    const { services } = await renderScreen('Statements');

    await pressButton(/March 2027 so far/);

    expect(services.documents.sharePdf).toHaveBeenCalledWith({
      url: `${API_URL}/wallet/statements/2027-03`,
      headers: { Authorization: 'Bearer test-token' },
      fileName: 'pinpost-statement-2027-03.pdf',
    });
  });

  test('reports a failed download', async () => {
    const { services } = await renderScreen('Statements');
    services.documents.sharePdf.mockRejectedValue(new Error('status 500'));

    await pressButton(/February 2027/);

    expect(await screen.findByText(/didn’t download/)).toBeOnTheScreen();
  });

  test.each([false, true])('deletes the downloads at sign-out (isForced=%s)', async (isForced) => {
    const { services, getStore } = await renderScreen('Statements');
    await pressButton(/February 2027/);

    await act(() => getStore().dispatch(signOut({ isForced })));

    expect(services.documents.deleteDownloads).toHaveBeenCalled();
  });
});
