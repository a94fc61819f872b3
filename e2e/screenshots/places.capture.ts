import { expectText, fillField, tapButton, tapTab } from '../support/actions';
import { callApi, CHARITY_ID, createSender, JAZZ_CLUB_ID, PIZZERIA_ID } from '../support/api';
import { test } from '../support/fixtures';
import { chooseCity, openPlaceStep } from '../support/places';
import { respondWithServerError } from '../support/requestStates';
import { captureScreen } from '../support/screenshots';

test('search', async ({ openApp }) => {
  const sender = await createSender();
  for (const placeId of [CHARITY_ID, JAZZ_CLUB_ID, PIZZERIA_ID]) {
    await callApi(sender, 'PUT', `/favorites/${placeId}`);
  }
  const page = await openApp(sender, { permissions: [] });
  await openPlaceStep(page);
  await page.getByTestId('map').locator('img').first().waitFor();
  await captureScreen(page, 'places/start');

  await tapButton(page, /^Search area/);
  await captureScreen(page, 'places/cities');
  await tapButton(page, /^Near me/);
  await captureScreen(page, 'places/cities-denied');
  await chooseCity(page, 'Naples', 'Italy');
  await fillField(page, 'Search places', 'pizza');
  await tapButton(page, 'Restaurant');
  await tapButton(page, /^Pizzeria Trianon/);
  await captureScreen(page, 'places/results');

  await tapButton(page, /^Details/);
  await captureScreen(page, 'places/sheet');
  await tapButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'places/offline');
});

test('adding a place', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await openPlaceStep(page);
  await tapTab(page, 'Favourites');
  await captureScreen(page, 'places/favorites-empty');

  await fillField(page, 'Search places', 'Antica Trattoria della Nonna Maria Addolorata');
  await expectText(page, 'No places found');
  await captureScreen(page, 'places/results-empty');
  await tapButton(page, 'Add a place');
  await captureScreen(page, 'places/add');

  await tapTab(page, 'Map link');
  await fillField(page, 'Map link or coordinates', 'https://maps.example.com/AbC123');
  await tapButton(page, 'Add place');
  await captureScreen(page, 'places/add-error');
  await fillField(page, 'Map link or coordinates', '40.5294, 16.0456');
  await tapButton(page, 'Add place');
  await captureScreen(page, 'places/added');
});

test('request states', async ({ openApp }) => {
  const page = await openApp(await createSender());
  await page.route(/\/places\?/, respondWithServerError);
  await openPlaceStep(page);
  await captureScreen(page, 'places/error');

  await page.route(/\/places\?/, () => {});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'places/loading');
});
