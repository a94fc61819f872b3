import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildReceivedDrop, DROP_ID } from '@test/factories/drops';
import { buildPlace } from '@test/factories/places';
import { buildProfile } from '@test/factories/profile';
import { mockServer } from '@test/mockServer';
import { pressButton, renderDropScreen, renderScreen, setNetworkConnected } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CHECK_IN_ROUTE = 'POST /drops/:id/check-in';
const REDEEMED = { status: 'redeemed', redeemedAt: '2027-03-10T11:00:00Z' };

async function renderRedeemScreen(fields = {}) {
  const { services } = await renderDropScreen('Redeem', buildReceivedDrop(fields));
  return services;
}

describe('ticket', () => {
  test('copies the code without its space', async () => {
    await renderRedeemScreen();

    await pressButton(/^Copy code/);

    expect(setStringAsync).toHaveBeenCalledWith('R4HD9WPC');
  });

  test('opens directions to the place', async () => {
    const { maps } = await renderRedeemScreen();

    await pressButton('Directions');

    expect(maps.openDirections).toHaveBeenCalledWith(buildPlace());
  });

  test('marks a place with a coordinate error over 100 m as approximate', async () => {
    await renderRedeemScreen({ place: buildPlace({ coordinateErrorMeters: 101 }) });

    expect(await screen.findByText(/Approximate location/)).toBeVisible();
  });

  test('explains payouts to a recipient without a US number', async () => {
    mockServer.setResponse('GET /me', buildProfile({ phone: '+14165550123' }));
    await renderRedeemScreen();

    expect(await screen.findByText('No US bank?')).toBeVisible();
  });

  test('explains a Drop that the server no longer returns', async () => {
    await renderScreen('Redeem', { dropId: DROP_ID });

    expect(await screen.findByText('This Drop is gone')).toBeVisible();
  });

  test('hides the gift of a sealed Drop', async () => {
    await renderRedeemScreen({ status: 'sent', openedAt: null, redeemCode: null });

    expect(await screen.findByText('The card comes first')).toBeVisible();
    expect(screen.queryByText(/\$45/)).toBeNull();
  });
});

describe('check-in', () => {
  test('sends the code with one reading', async () => {
    mockServer.setResponse(CHECK_IN_ROUTE, () => new Promise(() => {}));
    await renderRedeemScreen();

    await pressButton('I’m here');
    await screen.findByText('Checking you in…');

    expect(mockServer.listRequests(CHECK_IN_ROUTE).map(({ body }) => body)).toEqual([
      { redeemCode: 'R4HD9WPC', lat: 40.8497, lon: 14.2633, accuracyMeters: 10 },
    ]);
  });

  test.each([
    ['too_far_from_place', { distanceMeters: 2400 }, 'You’re 2.4 km away'],
    ['location_imprecise', { accuracyMeters: 3000 }, /only sure to within 3 km/],
    ['invalid_drop_status', {}, /Too late/],
  ])('explains the refusal %s', async (code, details, expectedText) => {
    mockServer.setError(CHECK_IN_ROUTE, 409, code, details);
    await renderRedeemScreen();

    await pressButton('I’m here');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('says when location services are off', async () => {
    const { location } = await renderRedeemScreen();
    location.getPosition.mockRejectedValue(new Error('Location services are disabled'));
    location.areServicesEnabled.mockResolvedValue(false);

    await pressButton('I’m here');

    expect(await screen.findByText('Location services are off')).toBeVisible();
  });

  test('offers Settings and support when the permission is denied', async () => {
    mockServer.setResponse('GET /config', { supportEmail: 'help@example.com' });
    const { location } = await renderRedeemScreen();
    location.requestPermission.mockResolvedValue('denied');

    await pressButton('I’m here');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible();
  });

  test('takes no reading while offline', async () => {
    const { location } = await renderRedeemScreen();
    await screen.findByText('$45.00');
    await setNetworkConnected(false);

    await pressButton('I’m here');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(location.getPosition).not.toHaveBeenCalled();
  });
});

describe('outcome', () => {
  test('splits a venue redemption between the bill and the wallet', async () => {
    await renderRedeemScreen({ ...REDEEMED, walletCreditCents: 1300 });

    expect(await screen.findByText('$32.00 came off your bill')).toBeVisible();
    expect(screen.getByText('$13.00 went to your wallet')).toBeVisible();
  });

  test('offers no withdrawal when the bill used the whole gift', async () => {
    await renderRedeemScreen({ ...REDEEMED, walletCreditCents: 0 });
    await screen.findByText('$45.00 came off your bill');

    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  test('shows a charity Drop as donated', async () => {
    const place = buildPlace({ category: 'charity', redemptionRoute: 'donation' });
    await renderRedeemScreen({ ...REDEEMED, place, redeemCode: null });

    expect(await screen.findByText('Donated in your name')).toBeVisible();
  });

  test('shows the refund of an expired Drop instead of its code', async () => {
    await renderRedeemScreen({ status: 'expired', refundedAt: '2027-03-09T12:00:00Z' });

    expect(await screen.findByText('$45.00 went back to Lena')).toBeVisible();
    expect(screen.queryByText('R4HD 9WPC')).toBeNull();
  });
});

test('Change place lists no charities', async () => {
  mockServer.setItems('GET /places', [
    buildPlace({ id: 'test:food-bank', name: 'Food Bank', category: 'charity' }),
    buildPlace({ id: 'test:starita', name: 'Starita' }),
  ]);
  await renderRedeemScreen();

  await pressButton(/Change place/);
  await screen.findByText('Starita');

  expect(screen.queryByText(/Food Bank|Charity/)).toBeNull();
});
