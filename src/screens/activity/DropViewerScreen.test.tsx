import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import { buildReceivedDrop, buildSentDrop, DROP_ID } from '@test/factories/drops';
import { mockServer } from '@test/mockServer';
import { mountedPlayers } from '@test/mocks/mediaPlayer';
import { advanceTime, pressButton, renderDropScreen } from '@test/renderApp';

const SEALED_DROP = buildReceivedDrop({ status: 'sent', openedAt: null, pages: [] });
const MEDIA_KINDS = ['audio', 'video', 'photo'] as const;
const MEDIA_DROP = buildReceivedDrop({
  pages: [
    { id: 'page-1', blocks: MEDIA_KINDS.map((kind) => ({ type: kind, mediaId: kind })) },
    { id: 'page-2', blocks: [{ type: 'text', text: 'The end' }] },
  ],
  media: MEDIA_KINDS.map((kind) => ({ id: kind, kind, durationS: 24, waveform: [10, 100] })),
});

function renderViewer(drop) {
  return renderDropScreen('DropViewer', drop);
}

async function playVoiceMessage() {
  await renderViewer(MEDIA_DROP);
  await pressButton(/^Play voice message/);
  const [player] = mountedPlayers;
  return player;
}

function emitStatus(player, status) {
  return act(() => player.emit('playbackStatusUpdate', status));
}

describe('a sealed Drop', () => {
  test('is not opened by viewing its envelope', async () => {
    await renderViewer(SEALED_DROP);

    expect(await screen.findByText('Lena sent you a Drop')).toBeVisible();
    expect(mockServer.listRequests('POST /drops/:id/open')).toEqual([]);
  });

  test('shows its card after "Open it"', async () => {
    await renderViewer(SEALED_DROP);
    await screen.findByText('Open it');
    mockServer.setResponse('POST /drops/:id/open', buildReceivedDrop());
    mockServer.setResponse(`GET /drops/${DROP_ID}`, buildReceivedDrop());

    await pressButton('Open it');
    await advanceTime(3000);

    expect(await screen.findByText('Happy birthday!')).toBeOnTheScreen();
  });

  test('stays sealed without a connection', async () => {
    mockServer.setUnreachable('POST /drops/:id/open');
    await renderViewer(SEALED_DROP);

    await pressButton('Open it');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open it' })).toBeEnabled();
  });

  test('is reported gone if the sender cancels it before "Open it"', async () => {
    await renderViewer(SEALED_DROP);
    await screen.findByText('Open it');
    mockServer.setError('POST /drops/:id/open', 404, 'not_found');
    mockServer.setError(`GET /drops/${DROP_ID}`, 404, 'not_found');

    await pressButton('Open it');

    expect(await screen.findByText('This Drop is gone')).toBeVisible();
  });
});

describe('the footer', () => {
  test.each([
    ['redeemed', 'Redeemed'],
    ['expired', 'This gift has expired'],
  ])('replaces "Redeem at place" for status=%s', async (status, expectedText) => {
    await renderViewer(buildReceivedDrop({ status }));

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByText('Redeem at place')).toBeNull();
  });

  test('offers the sender neither to open nor to redeem their own card', async () => {
    await renderViewer(buildSentDrop());

    expect(await screen.findByText('Happy birthday!')).toBeVisible();
    expect(screen.queryByText(/Open it|Redeem at place/)).toBeNull();
  });
});

describe('playback', () => {
  test('is audible with the silent switch on', async () => {
    const player = await playVoiceMessage();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
    expect(player.play).toHaveBeenCalled();
  });

  test('shows the remaining time', async () => {
    await emitStatus(await playVoiceMessage(), { currentTime: 10 });

    expect(screen.getByText('0:14')).toBeVisible();
  });

  test('pauses on a second press', async () => {
    const player = await playVoiceMessage();

    await pressButton(/^Pause voice message/);

    expect(player.pause).toHaveBeenCalled();
  });

  test('releases one player when another starts', async () => {
    await playVoiceMessage();

    await pressButton(/^Play video/);

    expect([...mountedPlayers].map(({ source }) => source.uri)).toEqual([
      expect.stringMatching(/video\.mp4$/),
    ]);
  });

  test.each(['Next page', 'Drop details'])('stops on "%s"', async (buttonName) => {
    await playVoiceMessage();

    await pressButton(buttonName);

    expect(mountedPlayers.size).toBe(0);
  });

  test('stops when the app is backgrounded', async () => {
    await playVoiceMessage();
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

    await act(() => listener('background'));

    expect(mountedPlayers.size).toBe(0);
  });

  test('offers a retry after a failure', async () => {
    await emitStatus(await playVoiceMessage(), { error: 'Source error' });

    expect(screen.getByText('Couldn’t play. Tap to retry.')).toBeVisible();
  });
});

test('loads a failed photo again on Retry', async () => {
  await renderViewer(MEDIA_DROP);
  await fireEvent(await screen.findByLabelText('Photo'), 'error', { nativeEvent: {} });
  expect(screen.getByText('Photo didn’t load')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByLabelText('Photo')).toBeVisible();
});
