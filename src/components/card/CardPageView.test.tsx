import { render, screen } from '@testing-library/react-native';

import { TEMPLATES } from '@/templates/catalog';
import { createPagesFromTemplate } from '@/templates/createPagesFromTemplate';

import { CardPageView } from './CardPageView';
import { TextBlock } from './blocks/TextBlock';

jest.mock('./blocks/TextBlock', () => ({
  TextBlock: jest.fn(jest.requireActual('./blocks/TextBlock').TextBlock),
}));

const GREETING = { id: 'greeting', type: 'text', text: 'Hello' };
const SIGNATURE = { id: 'signature', type: 'text', text: 'Sam' };
const PROMPT = { id: 'prompt', type: 'photo', prompt: 'A photo of you two' };
const PAGE = { id: 'page', blocks: [GREETING, PROMPT, SIGNATURE] };

test('shows a prompt in edit mode', async () => {
  await render(<CardPageView page={PAGE} mode="edit" />);

  expect(screen.getByText(PROMPT.prompt)).toBeVisible();
});

test('omits a prompt in view mode', async () => {
  await render(<CardPageView page={PAGE} />);

  expect(screen.queryByText(PROMPT.prompt)).toBeNull();
});

test('renders an unknown artworkId as plain paper', async () => {
  await render(<CardPageView page={PAGE} />);
  const plainPage = JSON.stringify(screen.toJSON());

  await screen.rerender(<CardPageView page={{ ...PAGE, artworkId: 'constructor' }} />);

  expect(JSON.stringify(screen.toJSON())).toBe(plainPage);
});

test('renders only the edited block again', async () => {
  await render(<CardPageView page={PAGE} mode="edit" />);
  jest.mocked(TextBlock).mockClear();
  const blocks = [GREETING, PROMPT, { ...SIGNATURE, text: 'Love, Sam' }];

  await screen.rerender(<CardPageView page={{ ...PAGE, blocks }} mode="edit" />);

  expect(jest.mocked(TextBlock).mock.calls.map(([{ block }]) => block.text)).toEqual(['Love, Sam']);
});

test.each(TEMPLATES)('renders the artwork of $id without a warning', async (template) => {
  const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];

  for (const page of createPagesFromTemplate(template, { recipient: null, place: null })) {
    await render(<CardPageView page={page} />);
  }

  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
