import { addDraft, createDraft, draftsSlice, updateDraft } from '@/store/slices/drafts';
import { isBlockFilled } from '@/utils/pageContent';
import { buildPlace } from '@test/factories/places';

import { findArtwork } from './artwork';
import { TEMPLATES } from './catalog';
import { createPagesFromTemplate } from './createPagesFromTemplate';
import { MAKE_A_WISH } from './occasions/birthday';
import { OCCASIONS } from './types';

const MAYA = { name: 'Maya Rossi', phone: '+12025550142', email: null };
const PERSONALIZATION = { recipient: MAYA, place: buildPlace() };

function joinTexts(pages) {
  return pages.flatMap(({ blocks }) => blocks.map(({ text }) => text)).join('\n');
}

function getCardText(fields = {}, template = MAKE_A_WISH) {
  return joinTexts(createPagesFromTemplate(template, { ...PERSONALIZATION, ...fields }));
}

function getTextAfterUpdate(pages, changes) {
  const draft = createDraft({ ...PERSONALIZATION, pages });
  const state = draftsSlice.reducer(undefined, addDraft(draft));
  return joinTexts(
    draftsSlice.reducer(state, updateDraft(draft.id, changes)).entities[draft.id].pages,
  );
}

test.each(OCCASIONS)('the occasion "%s" has at least two templates', (occasion) => {
  const templates = TEMPLATES.filter((template) => template.occasion === occasion);

  expect(templates.length).toBeGreaterThanOrEqual(2);
});

describe.each(TEMPLATES)('$id', (template) => {
  test('names the recipient and the place', () => {
    expect(getCardText({}, template)).toMatch(/, Maya\b[^]*Da Michele/);
  });

  test('leaves no placeholder without a recipient or a place', () => {
    expect(getCardText({ recipient: null, place: null }, template)).not.toMatch(/[{}]/);
  });

  test('has artwork and sendable text on each page', () => {
    for (const page of createPagesFromTemplate(template, PERSONALIZATION)) {
      expect(findArtwork(page.artworkId)).toBeDefined();
      expect(page.blocks.some(isBlockFilled)).toBe(true);
    }
  });
});

test('greets a recipient who has only a phone number without a name', () => {
  expect(getCardText({ recipient: { ...MAYA, name: null } })).toContain('Happy birthday!');
});

test('describes a gift to a charity as a donation', () => {
  const place = buildPlace({ name: 'City Harvest', category: 'charity' });

  expect(getCardText({ place })).toContain('I’ve given to City Harvest in your name.');
});

test('keeps replacement patterns in a place name literal', () => {
  expect(getCardText({ place: buildPlace({ name: '$& Pizza' }) })).toContain('at $& Pizza is');
});

test('leaves prompts unfilled, so that Send removes them', () => {
  const blocks = createPagesFromTemplate(MAKE_A_WISH, PERSONALIZATION).flatMap(
    (page) => page.blocks,
  );

  expect(blocks.filter((block) => block.prompt).map(isBlockFilled)).toEqual([false, false]);
});

test.each([
  ['recipient', { recipient: { ...MAYA, name: 'Jon Okafor' } }],
  ['place', { place: buildPlace({ name: 'Blue Note', category: 'activity' }) }],
])('rewrites unedited text when the %s of the draft changes', (_, changes) => {
  const pages = createPagesFromTemplate(MAKE_A_WISH, PERSONALIZATION);

  expect(getTextAfterUpdate(pages, changes)).toBe(getCardText(changes));
});

test('keeps edited text when the recipient of the draft changes', () => {
  const pages = createPagesFromTemplate(MAKE_A_WISH, PERSONALIZATION);
  pages[0].blocks[0].text = 'Happy 30th, Maya!';

  const text = getTextAfterUpdate(pages, { recipient: { ...MAYA, name: 'Jon Okafor' } });

  expect(text).toContain('Happy 30th, Maya!');
});
