import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FAKE_FILE_BYTES } from '@test/fakeFiles';
import { createFakeServices } from '@test/fakeServices';
import { mockServer } from '@test/mockServer';
import { advanceTime, fillField, pressButton, pressByLabel } from '@test/renderApp';
import { buildPages, renderComposer } from '@test/renderComposer';

// Each call of these spies is one render of the component.
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));
jest.mock('@/components/ui/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/ui/Touchable').Touchable),
}));
jest.mock('@/components/drawing/DrawingCanvas', () => ({
  DrawingCanvas: jest.fn(jest.requireActual('@/components/drawing/DrawingCanvas').DrawingCanvas),
}));

function listRenderedProps(component, propName: string, pattern = /./) {
  const values = component.mock.calls.map(([props]) => String(props[propName]));
  return [...new Set<string>(values)].filter((value) => pattern.test(value));
}

async function openTextEditor() {
  await renderComposer({ pages: buildPages(10) });
  await pressByLabel('Block 1a');
  await pressByLabel('Edit');
  jest.clearAllMocks();
}

test('a keystroke in a 10-page draft renders the text editor alone', async () => {
  await openTextEditor();

  await fillField('Text', 'Block 1a edited');

  expect(listRenderedProps(Text, 'children')).toContain('Done');
  expect(listRenderedProps(Text, 'children', /^Block|^Make the card/)).toEqual([]);
});

test('a pause in typing in a 10-page draft renders only the edited block and its page', async () => {
  await openTextEditor();

  await fillField('Text', 'Block 1a edited');
  await advanceTime(500);

  expect(listRenderedProps(Text, 'children', /^Block/)).toEqual(['Block 1a edited']);
  expect(listRenderedProps(Touchable, 'aria-label', /^Block|^Page \d/)).toEqual([
    'Block 1a edited',
    'Page 1',
  ]);
});

test('upload progress renders only the indicators of its block and its page', async () => {
  const services = createFakeServices();
  services.files.uploadFile.mockReturnValue(new Promise(() => {}));
  mockServer.setResponse('POST /media', { offset: 0, uploadState: 'uploading' });
  await renderComposer({ pages: buildPages(10) }, { services });
  await pressByLabel('Add photo');
  await pressButton(/Choose from library/);
  await advanceTime(1000);
  const [, { onProgress }] = services.files.uploadFile.mock.lastCall;
  jest.clearAllMocks();

  await act(() => onProgress(FAKE_FILE_BYTES * 0.4));

  expect(listRenderedProps(Text, 'children')).toEqual(['Uploading 40%']);
  expect(listRenderedProps(Touchable, 'aria-label')).toEqual(['Page 1']);
});

test('a stroke causes no render until it ends', async () => {
  await renderComposer();
  await pressByLabel('Add drawing');
  await advanceTime(100);
  const gesture = createGestureController('drawing-gesture');
  jest.clearAllMocks();

  await act(() => {
    gesture.begin({ x: 0, y: 0 });
    gesture.activate();
    for (let position = 1; position < 50; position++) {
      gesture.update({ x: position, y: position });
    }
  });
  await advanceTime(100);
  expect(DrawingCanvas).not.toHaveBeenCalled();

  await act(() => gesture.end());
  await advanceTime(100);
  expect(DrawingCanvas).toHaveBeenCalledTimes(1);
  expect(jest.mocked(DrawingCanvas).mock.lastCall[0].drawing.strokes[0].points).toHaveLength(50);
});
