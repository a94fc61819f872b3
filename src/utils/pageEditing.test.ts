import { copyPage, createBlock, moveItem, updateBlocks, upsertItem } from './pageEditing';

const TEXT_BLOCK = { id: 'text', type: 'text', text: 'Hello' };
const PHOTO_BLOCK = { id: 'photo', type: 'photo', mediaId: 'media' };
const PAGE = { id: 'first', blocks: [TEXT_BLOCK, PHOTO_BLOCK] };
const BLANK_PAGE = { id: 'second', blocks: [] };

test('editing a block keeps the identity of the other blocks and pages', () => {
  const pages = updateBlocks([PAGE, BLANK_PAGE], PAGE.id, (blocks) =>
    upsertItem(blocks, { ...TEXT_BLOCK, text: 'Hi' }),
  );

  expect(pages[0].blocks[0].text).toBe('Hi');
  expect(pages[0].blocks[1]).toBe(PHOTO_BLOCK);
  expect(pages[1]).toBe(BLANK_PAGE);
});

test('a copied page shares media but no identifier with its original', () => {
  const copy = copyPage(PAGE);

  const ids = [PAGE, ...PAGE.blocks, copy, ...copy.blocks].map(({ id }) => id);
  expect(new Set(ids).size).toBe(6);
  expect(copy.blocks[1].mediaId).toBe('media');
});

test.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['missing', 1, 'abc'],
])('moving %s by %i in abc gives %s', (id, offset, expectedOrder) => {
  const items = moveItem([{ id: 'a' }, { id: 'b' }, { id: 'c' }], id, offset);

  expect(items.map((item) => item.id).join('')).toBe(expectedOrder);
});

test('only the first text of a page starts as a headline', () => {
  expect(createBlock('text', BLANK_PAGE).textStyle).toBe('headline');
  expect(createBlock('text', PAGE).textStyle).toBe('handwriting');
});
