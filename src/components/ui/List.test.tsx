import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from './List';

function renderItem({ item }) {
  return <Text>{item}</Text>;
}

test('ignores the late layout event of a removed row', async () => {
  await render(<List data={['first', 'second']} renderItem={renderItem} />);
  const { onLayout } = screen.getByText('second').parent.props;

  await screen.rerender(<List data={['first']} renderItem={renderItem} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
