import { Appearance } from 'react-native';

import { deviceDisplay } from './display';

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('sets appearance %s as colour scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceDisplay.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
