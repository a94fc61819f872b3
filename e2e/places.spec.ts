import { expectText, fillField, restartOffline, tapButton, tapTab } from './support/actions';
import { callApi, createRecipient, createSender, JAZZ_CLUB_ID, listItems } from './support/api';
import { addText } from './support/composer';
import { expect, test } from './support/fixtures';
import { chooseCity, openPlaceStep } from './support/places';

function getPlaceRows(page, category = /Restaurant|Activity|Charity/) {
  return page.getByRole('button', { name: new RegExp(`, (${category.source}), `) });
}

async function createSenderWithFavorite() {
  const sender = await createSender();
  await callApi(sender, 'PUT', `/favorites/${JAZZ_CLUB_ID}`);
  return sender;
}

test('acceptance check 6: "pizza" with the Restaurant filter lists only restaurants, and a star adds one to Favourites', async ({
  openApp,
}) => {
  const sender = await createSender();
  const cookingClass = { name: 'Pizza Workshop', category: 'activity', lat: 40.8522, lon: 14.268 };
  await callApi(sender, 'POST', '/places', { id: crypto.randomUUID(), ...cookingClass });
  const page = await openApp(sender);
  await openPlaceStep(page);
  await tapButton(page, /^Search area/);
  await chooseCity(page, 'Naples', 'Italy');
  await fillField(page, 'Search places', 'pizza');
  await expectText(page, 'Pizza Workshop');

  await tapButton(page, 'Restaurant');
  await expect(getPlaceRows(page, /Activity|Charity/)).toHaveCount(0);
  await tapButton(page, 'Add Sorbillo to favourites');
  await tapTab(page, 'Favourites');

  await expect(getPlaceRows(page)).toHaveText([/Sorbillo/]);
});

test('acceptance check 7: airplane mode on the Place step shows the offline message, and Favourites still list', async ({
  openApp,
}) => {
  const page = await openApp(await createSenderWithFavorite());
  await openPlaceStep(page);
  await expect(getPlaceRows(page).first()).toBeVisible();

  await page.context().setOffline(true);

  await expectText(page, 'Search needs a connection');
  await expect(getPlaceRows(page)).toHaveText([/Blue Note/]);
});

test('a favourite can be chosen offline after a restart', async ({ openApp }) => {
  const page = await openApp(await createSenderWithFavorite());
  await restartOffline(page, 'Blue Note');

  await openPlaceStep(page);
  await tapButton(page, /^Blue Note/);
  await tapButton(page, 'Choose Blue Note');

  await expectText(page, 'How much?');
});

test('a gift is sent to a village restaurant that is in no dataset', async ({ openApp }) => {
  const recipient = await createRecipient();
  const page = await openApp(await createSender());
  await openPlaceStep(page, recipient.phone);

  await fillField(page, 'Search places', 'Trattoria Nonna Rosina');
  await tapButton(page, 'Add a place');
  await tapButton(page, /^Choose a town/);
  await chooseCity(page, 'Castelmezzano', 'Italy');
  await tapButton(page, 'Add place');
  await tapButton(page, 'Choose Trattoria Nonna Rosina');
  await tapButton(page, '$25');
  await tapButton(page, 'Continue');
  await addText(page, 'Dinner is on me.');
  await tapButton(page, 'Preview');
  await tapButton(page, /^Send \$25/);
  await expectText(page, 'Done');

  expect(await listItems(recipient, '/drops?role=recipient')).toMatchObject([
    { place: { name: 'Trattoria Nonna Rosina', city: 'Castelmezzano' } },
  ]);
});
