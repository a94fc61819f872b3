import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The ScrollView is scrolled by 100 points, and ends 400 points from the top of the window. */
async function showKeyboard({ inputBottom, isDescendant = true }) {
  const scrollTo = jest.fn();
  const { result } = await renderHook(useFocusedInputScroll);
  result.current.current = {
    scrollTo,
    scrollTop: 100,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ bottom: 400 }),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom: inputBottom }) });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a hidden input and its hint into view', async () => {
  const scrollTo = await showKeyboard({ inputBottom: 600 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test('does not scroll for a visible input', async () => {
  expect(await showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('does not scroll for an input outside the ScrollView', async () => {
  expect(await showKeyboard({ inputBottom: 600, isDescendant: false })).not.toHaveBeenCalled();
});
