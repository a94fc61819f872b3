import { hasContent } from './pageContent';

test('an unfilled prompt is not content', () => {
  const prompt = { id: 'prompt', type: 'photo', prompt: 'You two' };

  expect(hasContent([{ id: 'page', blocks: [prompt] }])).toBe(false);
});
