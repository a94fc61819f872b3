import { useState } from 'react';
import { toast } from 'sonner-native';

import { BLOCK_LABELS } from '@/components/card/cardContent';
import type { PaperColor } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import {
  type Draft,
  type DraftBlock,
  type DraftContent,
  type DraftPage,
  selectDraft,
  updateDraft,
} from '@/store/slices/drafts';
import type { AppThunk } from '@/store/types';
import {
  copyPage,
  createPageAfter,
  getLimitMessage,
  insertItem,
  moveItem,
  removeItem,
  updateBlocks,
  upsertItem,
} from '@/utils/pageEditing';

import type { Removal } from './UndoBar';

type PagesUpdate = (pages: DraftPage[]) => DraftPage[];

/** `page` is the selected page, on which the page and block functions act. */
export interface CardEditor {
  page: DraftPage;
  pageIndex: number;
  pages: DraftPage[];
  /** The latest removal of a page or a block, while it can be undone. */
  lastRemoval: Removal | null;
  clearLastRemoval: () => void;
  selectPage: (index: number) => void;
  addPage: () => void;
  duplicatePage: () => void;
  movePage: (offset: number) => void;
  deletePage: () => void;
  setPaperColor: (paperColor: PaperColor) => void;
  appendTemplate: (templateId: string, templatePages: DraftPage[]) => void;
  replaceWithTemplate: (templateId: string, templatePages: DraftPage[]) => void;
  /** Returns whether `saveBlock` would accept `block`, and explains the limit if not. */
  checkBlockFits: (block: DraftBlock) => boolean;
  saveBlock: (block: DraftBlock) => void;
  moveBlock: (blockId: string, offset: number) => void;
  removeBlock: (blockId: string) => void;
}

/** Returns whether `pages` are within the limits, and explains the limit if not. */
function checkLimits(pages: DraftPage[]): boolean {
  const message = getLimitMessage(pages);
  if (message) {
    toast(message, { id: message });
  }
  return message === null;
}

/** Reads the pages from the store, because Undo and media imports run after later edits. */
function updateDraftPages(
  draftId: string,
  update: PagesUpdate,
  otherChanges?: Partial<DraftContent>,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const pages = draft && update(draft.pages);
    if (!pages || !checkLimits(pages)) {
      return false;
    }
    dispatch(updateDraft(draftId, { ...otherChanges, pages }));
    return true;
  };
}

export function useCardEditor({ id: draftId, pages }: Draft): CardEditor {
  const dispatch = useAppDispatch();
  const [lastRemoval, setLastRemoval] = useState<Removal | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  // A draft always has a page.
  const page = pages[pageIndex]!;

  function editPages(update: PagesUpdate, otherChanges?: Partial<DraftContent>): boolean {
    return dispatch(updateDraftPages(draftId, update, otherChanges));
  }

  function editBlocks(update: (blocks: DraftBlock[]) => DraftBlock[]): void {
    editPages((current) => updateBlocks(current, page.id, update));
  }

  function insertPage(index: number, newPage: DraftPage): void {
    if (editPages((current) => insertItem(current, index, newPage))) {
      setSelectedIndex(index);
    }
  }

  return {
    page,
    pageIndex,
    pages,
    lastRemoval,
    clearLastRemoval: () => setLastRemoval(null),
    selectPage: setSelectedIndex,
    addPage: () => insertPage(pages.length, createPageAfter(pages.at(-1))),
    duplicatePage: () => insertPage(pageIndex + 1, copyPage(page)),

    movePage(offset) {
      editPages((current) => moveItem(current, page.id, offset));
      setSelectedIndex(pageIndex + offset);
    },

    deletePage() {
      if (editPages((current) => removeItem(current, page.id))) {
        setLastRemoval({
          message: `Page ${pageIndex + 1} deleted`,
          undo: () => insertPage(pageIndex, page),
        });
      }
    },

    setPaperColor: (paperColor) =>
      editPages((current) => upsertItem(current, { ...page, paperColor })),

    appendTemplate(templateId, templatePages) {
      // upsertItem keeps the page identifiers unique after a double tap.
      editPages((current) => templatePages.reduce(upsertItem<DraftPage>, current), { templateId });
      setSelectedIndex(pages.length);
    },

    replaceWithTemplate(templateId, templatePages) {
      editPages(() => templatePages, { templateId });
      setSelectedIndex(0);
      setLastRemoval(null);
    },

    checkBlockFits: (block) => checkLimits([{ ...page, blocks: upsertItem(page.blocks, block) }]),
    saveBlock: (block) => editBlocks((blocks) => upsertItem(blocks, block)),
    moveBlock: (blockId, offset) => editBlocks((blocks) => moveItem(blocks, blockId, offset)),

    removeBlock(blockId) {
      const index = page.blocks.findIndex(({ id }) => id === blockId);
      const block = page.blocks[index];
      if (block) {
        editBlocks((blocks) => removeItem(blocks, blockId));
        setLastRemoval({
          message: `${BLOCK_LABELS[block.type]} removed`,
          undo: () => editBlocks((blocks) => insertItem(blocks, index, block)),
        });
      }
    },
  };
}
