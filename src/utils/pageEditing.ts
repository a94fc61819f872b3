/** Each function returns new arrays and keeps the identity of the elements it does not change. */
import { randomUUID } from 'expo-crypto';

import type { BlockType, PaperColor } from '@/store/api/generated';
import type { DraftBlock, DraftPage } from '@/store/slices/drafts';

export const MAX_PAGE_COUNT = 10;
const MAX_BLOCKS_PER_PAGE = 12;

const NEXT_PAPER_COLORS: Record<PaperColor, PaperColor> = {
  orange: 'blue',
  blue: 'yellow',
  yellow: 'violet',
  violet: 'green',
  green: 'indigo',
  indigo: 'orange',
  white: 'white',
};

interface Identified {
  id: string;
}

/** Creates a blank page in a colour that goes with that of `previousPage`. */
export function createPageAfter(previousPage: DraftPage | undefined): DraftPage {
  const paperColor = NEXT_PAPER_COLORS[previousPage?.paperColor ?? 'white'];
  return { id: randomUUID(), paperColor, blocks: [] };
}

/** The copy has new page and block identifiers, and shares the media of `page`. */
export function copyPage(page: DraftPage): DraftPage {
  const blocks = page.blocks.map((block) => ({ ...block, id: randomUUID() }));
  return { ...page, id: randomUUID(), blocks };
}

/** Creates an unfilled block for `page`. A page's first text is its headline. */
export function createBlock(type: BlockType, page: DraftPage): DraftBlock {
  if (type !== 'text') {
    return { id: randomUUID(), type };
  }
  const hasText = page.blocks.some((block) => block.type === 'text');
  return { id: randomUUID(), type, textStyle: hasText ? 'handwriting' : 'headline' };
}

export function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the element that has the id of `item`, or appends `item` if there is none. */
export function upsertItem<Item extends Identified>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existingItem) => (existingItem.id === item.id ? item : existingItem))
    : [...items, item];
}

/** Moves the element with `id` by `offset` positions, at most to either end. */
export function moveItem<Item extends Identified>(
  items: Item[],
  id: string,
  offset: number,
): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  return item ? insertItem(removeItem(items, id), Math.max(0, index + offset), item) : items;
}

export function updateBlocks(
  pages: DraftPage[],
  pageId: string,
  update: (blocks: DraftBlock[]) => DraftBlock[],
): DraftPage[] {
  return pages.map((page) =>
    page.id === pageId ? { ...page, blocks: update(page.blocks) } : page,
  );
}

/** Returns the limit that `pages` exceed, in the user's words, or null. */
export function getLimitMessage(pages: DraftPage[]): string | null {
  if (pages.length > MAX_PAGE_COUNT) {
    return `A card holds up to ${MAX_PAGE_COUNT} pages. Delete one to make room.`;
  }
  if (pages.some((page) => page.blocks.length > MAX_BLOCKS_PER_PAGE)) {
    return `A page holds up to ${MAX_BLOCKS_PER_PAGE} items. Remove one, or use another page.`;
  }
  return pages.length === 0 ? 'A card needs at least one page.' : null;
}
