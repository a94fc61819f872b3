import { screen } from '@testing-library/react-native';

import { buildReceivedDrop, buildSentDrop } from '@test/factories/drops';
import { mockServer } from '@test/mockServer';
import { pressButton, renderScreen } from '@test/renderApp';

test('lists a sent Drop with its recipient, gift and status', async () => {
  mockServer.setItems('GET /drops', [buildSentDrop()]);
  await renderScreen('Activity');

  expect(await screen.findByRole('button', { name: /Maya/ })).toHaveTextContent(
    /\$45 · Da MicheleSent/,
  );
});

test('hides the gift of a sealed card', async () => {
  mockServer.setItems('GET /drops', [buildReceivedDrop({ status: 'sent', openedAt: null })]);
  await renderScreen('Activity', { role: 'recipient' });

  expect(await screen.findByText('Tap to open')).toBeVisible();
  expect(screen.queryByText(/\$45/)).toBeNull();
});

test('marks a card that expires soon', async () => {
  mockServer.setItems('GET /drops', [buildReceivedDrop({ expiresAt: '2027-03-22T12:00:00Z' })]);
  await renderScreen('Activity', { role: 'recipient' });

  expect(await screen.findByText('12 days left')).toBeVisible();
});

test('loads the list on Retry after a failure', async () => {
  mockServer.setUnreachable('GET /drops');
  await renderScreen('Activity');
  await screen.findByText('No connection');

  mockServer.setItems('GET /drops', []);
  await pressButton('Retry');

  expect(await screen.findByText('Nothing sent yet')).toBeVisible();
});
