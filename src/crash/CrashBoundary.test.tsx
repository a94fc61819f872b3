import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';

test('restarts its children after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readContent = jest.fn(() => {
    throw new Error('rendering failed');
  });
  const Content = () => <Text>{readContent()}</Text>;
  await render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

  readContent.mockImplementation(() => 'Home');
  await fireEvent.press(screen.getByRole('button', { name: 'Restart Pinpost' }));

  expect(screen.getByText('Home')).toBeVisible();
});
