import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createDraft } from '@/store/slices/drafts';
import { buildPlace } from '@test/factories/places';
import { createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import {
  advanceTime,
  fillField,
  pressButton,
  renderDraftScreen,
  setNetworkConnected,
} from '@test/renderApp';

const PIZZERIA = buildPlace();
const PARTNER = buildPlace({
  id: 'test:starita',
  name: 'Starita',
  lon: 14.2464,
  redemptionRoute: 'venue',
});
const NAPLES = {
  id: 7,
  name: 'Naples',
  region: '',
  countryName: 'Italy',
  lat: 40.8533,
  lon: 14.2633,
};
const SEARCH_DELAY_MS = 300;

beforeEach(() => {
  mockServer.setItems('GET /places', [PIZZERIA, PARTNER]);
  mockServer.setItems('GET /favorites', []);
  mockServer.setItems('GET /cities', [NAPLES]);
  mockServer.setResponse('GET /tiles/coverage', {
    maxZoom: 11,
    tileSize: 512,
    attribution: 'Natural Earth',
  });
});

async function renderPlaceStep(services = createFakeServices()) {
  const draft = createDraft({
    recipient: { name: 'Maya Rossi', phone: '+12025550142', email: null },
  });
  const app = await renderDraftScreen('Place', draft, { services });
  await screen.findByText('Da Michele');
  return app;
}

async function layOutMap() {
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 350 } } });
  await screen.findByText('Natural Earth');
}

function getLastSearchParams() {
  return Object.fromEntries(mockServer.listRequests('GET /places').at(-1).params);
}

describe('search', () => {
  test('saves the chosen place in the draft', async () => {
    const { getDraft } = await renderPlaceStep();

    await pressButton(/^Starita/);
    await pressButton('Choose Starita');

    expect(getDraft().place).toEqual(PARTNER);
  });

  test('keeps the results while the next ones load', async () => {
    await renderPlaceStep();
    mockServer.setResponse('GET /places', () => new Promise(() => {}));

    await fillField('Search places', 'sushi');
    await advanceTime(SEARCH_DELAY_MS);

    expect(await screen.findByLabelText('Searching')).toBeVisible();
    expect(screen.getByText('Da Michele')).toBeVisible();
  });

  test('shows distances from the chosen city', async () => {
    await renderPlaceStep();

    await pressButton(/^Search area/);
    await pressButton(/^Naples/);

    expect(await screen.findByText('Via Cesare Sersale 1 · 400 m')).toBeVisible();
  });

  test('starts in the city of the phone’s time zone', async () => {
    mockServer.setItems('GET /cities', [{ ...NAPLES, timeZone: 'UTC' }]);

    await renderPlaceStep();

    expect(getLastSearchParams()).toMatchObject({ lat: '40.8533', lon: '14.2633' });
  });

  test('searches around the rounded position of the phone', async () => {
    await renderPlaceStep();

    await pressButton(/^Search area/);
    await pressButton(/Near me/);
    await advanceTime(SEARCH_DELAY_MS);

    expect(getLastSearchParams()).toMatchObject({ lat: '40.85', lon: '14.263' });
  });

  test('explains in the place sheet how the gift is redeemed', async () => {
    await renderPlaceStep();

    await pressButton(/^Starita/);
    await pressButton('Details: Maya shows a code to the staff');

    expect(await screen.findByText('Your gift comes off the bill')).toBeVisible();
  });
});

describe('map', () => {
  test('stays at a zoom that has tiles', async () => {
    const { services } = await renderPlaceStep();

    await layOutMap();

    expect(services.maps.TileMap.mock.lastCall[0].camera.zoom).toBe(11);
  });

  test('is hidden while the keyboard is open', async () => {
    await jest.mocked(useKeyboardState).withImplementation(
      (select) => select({ isVisible: true }),
      async () => {
        await renderPlaceStep();

        expect(screen.queryByTestId('map')).toBeNull();
      },
    );
  });

  test('selects the row of a pressed pin', async () => {
    await renderPlaceStep();
    await layOutMap();

    await pressButton('Map pin: Starita');

    expect(screen.getByRole('button', { name: /^Starita/ })).toBeSelected();
  });
});

describe('favorites', () => {
  test('fills the star before the server responds', async () => {
    mockServer.setResponse('PUT /favorites/:id', () => new Promise(() => {}));
    await renderPlaceStep();

    await pressButton('Add Starita to favourites');

    expect(await screen.findByLabelText('Remove Starita from favourites')).toBeVisible();
  });

  test('clears the star when the request fails', async () => {
    await renderPlaceStep();
    mockServer.setUnreachable('PUT /favorites/:id');
    mockServer.setUnreachable('GET /favorites');

    await pressButton('Add Starita to favourites');
    await screen.findByText('Your favourites didn’t change');

    expect(screen.getByLabelText('Add Starita to favourites')).toBeVisible();
  });

  test('replace the results when the phone goes offline', async () => {
    mockServer.setItems('GET /favorites', [PARTNER]);
    await renderPlaceStep();

    await setNetworkConnected(false);

    expect(screen.getByText('Search needs a connection')).toBeVisible();
    expect(screen.getByText('Starita')).toBeVisible();
    expect(screen.queryByText('Da Michele')).toBeNull();
  });
});

describe('Add a place', () => {
  async function openForm(locationTab, services = undefined) {
    mockServer.setResponse('POST /places', ({ body }) =>
      buildPlace({ id: 'user:1', name: body.name }),
    );
    await renderPlaceStep(services);
    await pressButton('Not here? Add a place');
    await fillField('Name', ' Da Nonna ');
    await fireEvent.press(screen.getByRole('tab', { name: locationTab }));
  }

  async function submitForm() {
    await pressButton('Add place');
    await screen.findByText('Choose Da Nonna');
    return mockServer.listRequests('POST /places')[0].body;
  }

  test('locates the place by its town', async () => {
    await openForm('Town');
    await pressButton(/Choose a town/);
    await pressButton(/^Naples/);

    expect(await submitForm()).toMatchObject({ name: 'Da Nonna', cityId: NAPLES.id });
  });

  test('locates the place by the position of the phone', async () => {
    await openForm('I’m there');

    expect(await submitForm()).toMatchObject({ lat: 40.8497, lon: 14.2633, accuracyMeters: 10 });
  });

  test('asks for the town when none is chosen', async () => {
    await openForm('Town');

    await pressButton('Add place');

    expect(await screen.findByText('Choose the town it’s in.')).toBeVisible();
  });

  test('explains that a short link has no coordinates', async () => {
    await openForm('Map link');

    await fillField('Map link or coordinates', 'https://maps.app.goo.gl/AbC123');
    await pressButton('Add place');

    expect(await screen.findByText(/That link has no coordinates/)).toBeVisible();
  });

  test('links to Settings when location access is denied', async () => {
    const services = createFakeServices();
    services.location.requestPermission.mockResolvedValue('denied');
    await openForm('I’m there', services);

    await pressButton('Add place');
    await pressButton(/Location access is off/);

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('keeps typed text when the sheet is closed', async () => {
    await openForm('Town');

    await pressButton('Close');
    await fillField('Search places', 'pizza');
    await pressButton('Not here? Add a place');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Da Nonna');
  });
});
