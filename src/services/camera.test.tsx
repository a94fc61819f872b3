import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle as mockUseImperativeHandle } from 'react';

import { deviceCamera, type ViewfinderHandle } from './camera';

const mockCamera = {
  takePictureAsync: async () => ({ uri: 'file:///original.jpg' }),
  async recordAsync({ maxDuration }) {
    // Finishing the file takes a moment after the limit.
    jest.advanceTimersByTime(maxDuration * 1000 + 800);
    return { uri: 'file:///video.mov' };
  },
};

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }) => mockUseImperativeHandle(ref, () => mockCamera),
}));
jest.mock('./photos', () => ({ convertPhoto: async (uri) => ({ convertedFrom: uri }) }));

async function renderViewfinder(kind) {
  const ref = createRef<ViewfinderHandle>();
  await render(<deviceCamera.Viewfinder ref={ref} kind={kind} facing="back" />);
  return ref.current;
}

test('a photo is converted like one from the library', async () => {
  const viewfinder = await renderViewfinder('photo');

  expect(await viewfinder.takePhoto()).toEqual({ convertedFrom: 'file:///original.jpg' });
});

test('a video that reaches the limit reports the limit as its duration', async () => {
  const viewfinder = await renderViewfinder('video');

  expect(await viewfinder.recordVideo(60)).toMatchObject({
    uri: 'file:///video.mov',
    contentType: 'video/quicktime',
    durationS: 60,
  });
});
