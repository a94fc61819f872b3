import { screen } from '@testing-library/react-native';

import { createDraft } from '@/store/slices/drafts';

import { renderDraftScreen } from './renderApp';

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

export async function renderComposer(content = {}, options = {}) {
  const app = await renderDraftScreen('Composer', createDraft(content), options);
  await screen.findByText('Make the card');

  const getPages = () => app.getDraft().pages;
  const getTexts = () => getPages().map((page) => page.blocks.map((block) => block.text));
  return { ...app, getPages, getTexts };
}
