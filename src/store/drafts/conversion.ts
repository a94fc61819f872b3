import { randomUUID } from 'expo-crypto';

import type { DraftUpdate, DropDetail } from '@/store/api/generated';
import type { Draft, DraftContent } from '@/store/slices/drafts';
import { getDropRecipient } from '@/utils/recipients';

/** Returns the JSON of a PUT body without its revision. Equal content gives an equal string. */
export function serializeDraft(content: DraftContent, omittedMediaIds: string[] = []): string {
  const body: Omit<DraftUpdate, 'revision'> = {
    recipientName: content.recipient?.name,
    recipientPhone: content.recipient?.phone,
    recipientEmail: content.recipient?.email,
    placeId: content.place?.id,
    amountCents: content.amountCents,
    deliverAt: content.deliverAt,
    deliverTimeZone: content.deliverTimeZone,
    templateId: content.templateId,
    pages: content.pages.map((page) => ({
      id: page.id,
      paperColor: page.paperColor,
      artworkId: page.artworkId,
      blocks: page.blocks.map(({ id, type, text, textStyle, prompt, mediaId }) => ({
        id,
        type,
        text,
        textStyle,
        prompt,
        mediaId: mediaId && omittedMediaIds.includes(mediaId) ? null : mediaId,
      })),
    })),
  };
  return JSON.stringify(body, (_, value) => value ?? undefined);
}

export function convertDropToDraft(drop: DropDetail, draftId: string): Draft {
  // The API accepts a draft without pages, but the composer needs one.
  const pages = drop.pages.length > 0 ? drop.pages : [{ id: drop.id, blocks: [] }];
  return {
    id: draftId,
    updatedAt: Date.parse(drop.updatedAt),
    serverMedia: drop.media,
    isEdited: true,
    copyReason: null,
    recipient: drop.recipientPhone || drop.recipientEmail ? getDropRecipient(drop) : null,
    place: drop.place,
    amountCents: drop.amountCents,
    deliverAt: drop.deliverAt,
    deliverTimeZone: drop.deliverTimeZone,
    templateId: drop.templateId,
    pages: pages.map((page) => ({
      ...page,
      blocks: page.blocks.map((block) => ({ ...block, id: block.id ?? randomUUID() })),
    })),
  };
}
