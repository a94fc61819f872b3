import type { MediaKind, PaperColor, PlaceCategory } from '@/store/api/generated';

/** Sent cards store these ids, so an id is never renamed or removed. */
export type TemplateId =
  | 'make-a-wish'
  | 'party-animal'
  | 'thanks-a-bunch'
  | 'you-are-a-star'
  | 'wish-you-were-here'
  | 'same-moon'
  | 'merry-and-bright'
  | 'new-year'
  | 'light-and-joy'
  | 'good-things-grow'
  | 'world-of-good'
  | 'my-treat'
  | 'little-lift'
  | 'better-together';

export const OCCASIONS = [
  'Birthday',
  'Thanks',
  'Miss you',
  'Holidays',
  'Good cause',
  'Just because',
] as const;

export type Occasion = (typeof OCCASIONS)[number];

/** In any text, ", {name}" is omitted if the recipient's name is unknown. */
export interface TemplatePage {
  paperColor: PaperColor;
  headline?: string;
  body?: string;
  handwriting?: string;
  /** The unfilled blocks that follow the text. */
  prompts?: { type: MediaKind | 'text'; prompt: string }[];
}

export interface Template {
  id: TemplateId;
  title: string;
  occasion: Occasion;
  cover: TemplatePage;
  note: TemplatePage;
  /** Its body depends on the category of the place, whose name replaces "{place}". */
  gift: Omit<TemplatePage, 'body'> & { bodies: Record<PlaceCategory, string> };
}

export const TEMPLATE_PAGE_NAMES = ['cover', 'note', 'gift'] as const;

export function getArtworkId(
  templateId: string,
  pageName: (typeof TEMPLATE_PAGE_NAMES)[number],
): string {
  return `${templateId}-${pageName}`;
}
