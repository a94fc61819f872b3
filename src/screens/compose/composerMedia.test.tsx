import { act, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { selectUsedUploads } from '@/store/uploads/selectors';
import { PHOTO, VIDEO } from '@test/fakeCapture';
import { createFakePermission, createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import { advanceTime, pressButton, pressByLabel } from '@test/renderApp';
import { renderComposer } from '@test/renderComposer';

function listCardMedia({ getStore }) {
  return selectUsedUploads(getStore().getState());
}

async function startRecording(durationMs: number) {
  await pressByLabel('Add audio');
  await pressByLabel('Start recording');
  await advanceTime(durationMs);
}

async function addLibraryPhoto() {
  await pressByLabel('Add photo');
  await pressButton(/Choose from library/);
}

beforeEach(() => mockServer.setResponse('POST /media', { offset: 1000, uploadState: 'done' }));

test('tapping a prompt fills that block', async () => {
  const prompt = { id: 'prompt', type: 'photo', prompt: 'You two together' };
  const { getPages } = await renderComposer({ pages: [{ id: 'page', blocks: [prompt] }] });

  await pressByLabel('You two together');
  await pressButton(/Take a photo/);
  await pressByLabel('Take photo');
  await pressByLabel('Use photo');

  expect(getPages()[0].blocks).toEqual([{ ...prompt, mediaId: expect.any(String) }]);
});

test('a library video over the limit is refused with its duration', async () => {
  const app = await renderComposer();
  app.services.mediaLibrary.pickFile.mockResolvedValue({ media: { ...VIDEO, durationS: 75 } });

  await pressByLabel('Add video');
  await pressButton(/Choose from library/);

  expect(await screen.findByText(/lasts 1:15/)).toBeVisible();
  expect(listCardMedia(app)).toEqual([]);
});

test('a file that arrives after its sheet was closed is not added', async () => {
  const app = await renderComposer();
  const pick = Promise.withResolvers();
  app.services.mediaLibrary.pickFile.mockReturnValue(pick.promise);
  await addLibraryPhoto();

  await pressByLabel('Close');
  await act(async () => pick.resolve({ media: PHOTO }));

  expect(listCardMedia(app)).toEqual([]);
});

describe('audio', () => {
  test('a recording is saved with its duration and waveform', async () => {
    const app = await renderComposer();
    await startRecording(3000);

    await pressByLabel('Stop recording');
    await pressByLabel('Use recording');

    expect(listCardMedia(app)).toMatchObject([{ durationS: 3, waveform: Array(48).fill(100) }]);
  });

  test('a recording stops at 120 seconds and is kept', async () => {
    await renderComposer();

    await startRecording(125_000);

    expect(screen.getByLabelText('Play voice message, 2:00')).toBeVisible();
  });

  test('the audio session leaves recording mode after a recording', async () => {
    await renderComposer();
    await startRecording(1000);

    await pressByLabel('Stop recording');

    const modes = jest.mocked(setAudioModeAsync).mock.calls.flat();
    expect(modes).toMatchObject([{ allowsRecording: true }, { allowsRecording: false }]);
  });

  test('closing the sheet during a recording asks first', async () => {
    await renderComposer();
    await startRecording(1000);

    await pressByLabel('Close');

    expect(screen.getByText('Discard this recording?')).toBeVisible();
  });

  test('a recording that could not be stored can be submitted again', async () => {
    const app = await renderComposer();
    app.services.files.importFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await startRecording(2000);
    await pressByLabel('Stop recording');
    await pressByLabel('Use recording');
    await screen.findByText(/free space/);

    await pressByLabel('Use recording');

    expect(listCardMedia(app)).toMatchObject([{ kind: 'audio', durationS: 2 }]);
  });
});

describe('a failed upload', () => {
  test('shows its cause until Retry succeeds', async () => {
    mockServer.setError('POST /media', 413, 'media_quota_exceeded');
    const app = await renderComposer();
    await addLibraryPhoto();
    await screen.findByText(/2 GB already/);

    mockServer.setResponse('POST /media', { offset: 1000, uploadState: 'done' });
    await pressByLabel('Retry');
    await advanceTime(1000);

    expect(screen.queryByText(/2 GB already/)).toBeNull();
    expect(listCardMedia(app)).toMatchObject([{ state: 'done' }]);
  });

  test('offers Replace if the server refused the file', async () => {
    mockServer.setError('POST /media', 422, 'media_unsupported');
    await renderComposer();
    await addLibraryPhoto();

    await pressByLabel('Replace');

    expect(screen.getByText('Add a photo')).toBeVisible();
  });
});

test.each([
  ['mediaLibrary', 'Add photo', /Choose from library/, /Photo access is off/],
  ['camera', 'Add photo', /Take a photo/, /Camera access is off/],
  ['microphone', 'Add video', /Record a video/, /Microphone access is off/],
  ['microphone', 'Add audio', /Start recording/, /Microphone access is off/],
])(
  'denying the %s permission in "%s" replaces the input with a link to Settings',
  async (serviceName, toolLabel, inputName, noticeName) => {
    const services = createFakeServices();
    Object.assign(services[serviceName], createFakePermission('denied'));
    await renderComposer({}, { services });
    await pressByLabel(toolLabel);

    await pressButton(inputName);
    await pressButton(noticeName);

    expect(screen.queryByRole('button', { name: inputName })).toBeNull();
    expect(services.openSystemSettings).toHaveBeenCalled();
  },
);
