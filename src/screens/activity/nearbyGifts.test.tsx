import { screen, waitFor } from '@testing-library/react-native';

import { buildReceivedDrop } from '@test/factories/drops';
import { buildPlace } from '@test/factories/places';
import { createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import { advanceTime, pressButton, renderScreen } from '@test/renderApp';

const GIFT_400_M_AWAY = buildReceivedDrop({ id: 'near', place: buildPlace({ lat: 40.8533 }) });
const GIFT_2100_M_AWAY = buildReceivedDrop({
  id: 'far',
  place: buildPlace({ name: 'Starita', lat: 40.8686 }),
});
const SEALED_GIFT = { ...GIFT_400_M_AWAY, status: 'sent', openedAt: null };

function setReceivedDrops(drops) {
  mockServer.setResponse('GET /drops', ({ params }) => ({
    items: params.get('role') === 'recipient' ? drops : [],
    nextCursor: null,
  }));
}

async function renderWithLocationAccess(screenName) {
  const services = createFakeServices();
  services.location.getPermission.mockResolvedValue('granted');
  await renderScreen(screenName, undefined, { services });
  return services;
}

describe('Home', () => {
  test('shows the nearest gift', async () => {
    setReceivedDrops([GIFT_2100_M_AWAY, GIFT_400_M_AWAY]);
    await renderWithLocationAccess('Home');

    expect(await screen.findByText('$45 is waiting 400 m away')).toBeVisible();
  });

  test('shows no gift beyond 2 km', async () => {
    setReceivedDrops([GIFT_2100_M_AWAY]);
    const { location } = await renderWithLocationAccess('Home');
    await waitFor(() => expect(location.getPosition).toHaveBeenCalled());
    await advanceTime(0);

    expect(screen.queryByText(/is waiting/)).toBeNull();
  });

  test('hides the amount and place of a sealed gift', async () => {
    setReceivedDrops([SEALED_GIFT]);
    await renderWithLocationAccess('Home');

    expect(await screen.findByText('A surprise is waiting nearby')).toBeVisible();
    expect(screen.queryByText(/\$45|Da Michele/)).toBeNull();
  });
});

describe('gift map', () => {
  test('lists the gifts of every page', async () => {
    mockServer.setResponse('GET /drops', ({ params }) =>
      params.get('cursor')
        ? { items: [GIFT_2100_M_AWAY], nextCursor: null }
        : { items: [GIFT_400_M_AWAY], nextCursor: 'page-2' },
    );
    await renderScreen('GiftMap');

    expect(await screen.findByText('2 gifts waiting')).toBeVisible();
  });

  test('shows distances once location access is granted', async () => {
    setReceivedDrops([GIFT_400_M_AWAY]);
    await renderScreen('GiftMap');

    await pressButton(/See what’s near you/);

    expect(await screen.findByText('From Lena · Naples · 400 m')).toBeVisible();
  });

  test('hides the amount, place and distance of a sealed gift', async () => {
    setReceivedDrops([SEALED_GIFT]);
    await renderWithLocationAccess('GiftMap');

    expect(await screen.findByText('A surprise')).toBeVisible();
    expect(screen.queryByText(/\$45|Da Michele|400 m/)).toBeNull();
  });
});
