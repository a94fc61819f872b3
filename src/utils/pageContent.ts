import type { Block, CardPage } from '@/store/api/generated';
import type { DraftPage } from '@/store/slices/drafts';

/** Matches the server, which removes unfilled blocks at Send. */
export function isBlockFilled(block: Block): boolean {
  return Boolean(block.mediaId ?? block.text?.trim());
}

/** Returns the pages that Send keeps. */
export function getFilledPages(pages: DraftPage[]): DraftPage[] {
  return pages.filter((page) => page.blocks.some(isBlockFilled));
}

export function hasContent(pages: DraftPage[]): boolean {
  return getFilledPages(pages).length > 0;
}

export function countUnfilledPrompts(pages: DraftPage[]): number {
  const blocks = pages.flatMap((page) => page.blocks);
  return blocks.filter((block) => block.prompt && !isBlockFilled(block)).length;
}

export function listMediaIds(pages: CardPage[]): string[] {
  const blocks = pages.flatMap((page) => page.blocks);
  return [...new Set(blocks.flatMap((block) => block.mediaId ?? []))];
}
