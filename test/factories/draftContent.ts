import { randomUUID } from 'node:crypto';

import type { DraftBlock, DraftContent, DraftPage } from '@/store/slices/drafts';
import type { LocalMedia } from '@/store/slices/uploads';

import { buildPlace } from './places';

export const LOCAL_PHOTO: LocalMedia = {
  kind: 'photo',
  uri: 'file:///cache/picked.jpg',
  contentType: 'image/jpeg',
};

export function buildDraftPage(...blocks: Omit<DraftBlock, 'id'>[]): DraftPage {
  return { id: randomUUID(), blocks: blocks.map((block) => ({ ...block, id: randomUUID() })) };
}

/** A 25.00 gift for Maya that is ready to send. */
export function buildDraftContent(fields: Partial<DraftContent> = {}): DraftContent {
  return {
    recipient: { name: 'Maya Rossi', phone: '+12025550142', email: null },
    place: buildPlace(),
    amountCents: 2500,
    deliverAt: null,
    deliverTimeZone: null,
    templateId: null,
    pages: [buildDraftPage({ type: 'text', text: 'Happy birthday!' })],
    ...fields,
  };
}
