import { joinDetails } from './text';

test('joinDetails keeps an amount after a right-to-left name in order', () => {
  expect(joinDetails('For نور', null, '$25')).toBe('For نور\u200e · $25');
});
