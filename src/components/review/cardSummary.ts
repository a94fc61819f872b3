import { isBlockFilled } from '@/components/card/cardContent';
import type { DraftPage } from '@/store/slices/drafts';

/** Returns the pages that Send keeps. */
export function getFilledPages(pages: DraftPage[]): DraftPage[] {
  return pages.filter((page) => page.blocks.some(isBlockFilled));
}

export function countUnfilledPrompts(pages: DraftPage[]): number {
  const blocks = pages.flatMap((page) => page.blocks);
  return blocks.filter((block) => block.prompt && !isBlockFilled(block)).length;
}
