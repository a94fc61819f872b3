import { randomUUID } from 'expo-crypto';

import type { Block, BlockTextStyle, CardPage } from '@/store/api/generated';
import type { DraftContent, DraftPage } from '@/store/slices/drafts';
import { getFirstName } from '@/utils/names';

import { TEMPLATES } from './catalog';
import { getArtworkId, type Template, TEMPLATE_PAGE_NAMES, type TemplatePage } from './types';

const TEXT_STYLES: BlockTextStyle[] = ['headline', 'body', 'handwriting'];
const BODY_WITHOUT_PLACE = 'There’s a little something in here, picked just for you.';

/** The fields of a draft that a template's text mentions. */
export type Personalization = Pick<DraftContent, 'recipient' | 'place'>;

function personalizeText(text: string, { recipient, place }: Personalization): string {
  const name = recipient?.name ? `, ${getFirstName(recipient.name)}` : '';
  // A replacer function keeps "$&" in a name literal.
  return text.replace(/, \{name\}|\{place\}/g, (placeholder) =>
    placeholder === '{place}' ? (place?.name ?? '') : name,
  );
}

function buildBlocks(page: TemplatePage, personalization: Personalization): Block[] {
  const textBlocks = TEXT_STYLES.flatMap((textStyle): Block[] => {
    const text = page[textStyle];
    return text ? [{ type: 'text', textStyle, text: personalizeText(text, personalization) }] : [];
  });
  return [...textBlocks, ...(page.prompts ?? [])];
}

function buildPages(template: Template, personalization: Personalization): Omit<CardPage, 'id'>[] {
  const { place } = personalization;
  const giftBody = place ? template.gift.bodies[place.category] : BODY_WITHOUT_PLACE;
  const pages = { ...template, gift: { ...template.gift, body: giftBody } };

  return TEMPLATE_PAGE_NAMES.map((pageName) => ({
    paperColor: pages[pageName].paperColor,
    artworkId: getArtworkId(template.id, pageName),
    blocks: buildBlocks(pages[pageName], personalization),
  }));
}

export function createPagesFromTemplate(
  template: Template,
  personalization: Personalization,
): DraftPage[] {
  return buildPages(template, personalization).map((page) => ({
    ...page,
    id: randomUUID(),
    blocks: page.blocks.map((block) => ({ ...block, id: randomUUID() })),
  }));
}

/** Returns the texts of the template page that `page` was created from, if any. */
function listTemplateTexts(page: DraftPage, personalization: Personalization): Block['text'][] {
  const templatePages = TEMPLATES.flatMap((template) => buildPages(template, personalization));
  const templatePage = templatePages.find(({ artworkId }) => artworkId === page.artworkId);
  return templatePage?.blocks.map(({ text }) => text) ?? [];
}

/** Returns the draft's pages with each unedited template text rewritten for `personalization`. */
export function repersonalizePages(
  draft: DraftContent,
  personalization: Personalization,
): DraftPage[] {
  return draft.pages.map((page) => {
    const oldTexts = listTemplateTexts(page, draft);
    const newTexts = listTemplateTexts(page, personalization);
    const blocks = page.blocks.map((block) => {
      const text = newTexts[oldTexts.indexOf(block.text)];
      return text ? { ...block, text } : block;
    });
    return { ...page, blocks };
  });
}
