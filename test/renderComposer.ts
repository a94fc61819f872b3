import { fireEvent, screen } from '@testing-library/react-native';

import { addDraft, createDraft, selectDraft } from '@/store/slices/drafts';

import { renderScreen } from './renderApp';

/** A page with one text block for each of `texts`. A block's id is its text. */
export function buildPage(id: string, ...texts: string[]) {
  return {
    id,
    paperColor: 'orange',
    blocks: texts.map((text) => ({ id: text, type: 'text', text })),
  };
}

export function buildPages(pageCount: number) {
  return Array.from({ length: pageCount }, (_, index) =>
    buildPage(`page-${index + 1}`, `Block ${index + 1}a`, `Block ${index + 1}b`),
  );
}

export async function renderComposer(content = {}, { actions = [], ...options } = {}) {
  const draft = createDraft(content);
  const app = await renderScreen(
    'Composer',
    { draftId: draft.id },
    { actions: [addDraft(draft), ...actions], ...options },
  );
  await screen.findByText('Make the card');

  const getPages = () => selectDraft(app.getStore().getState(), draft.id).pages;
  const getTexts = () => getPages().map((page) => page.blocks.map((block) => block.text));
  return { ...app, getPages, getTexts };
}

/** Faster than a query by role, which computes the accessible name of every button. */
export async function pressByLabel(label: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(label));
}
