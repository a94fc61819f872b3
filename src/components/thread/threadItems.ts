import type { ReplyPublic } from '@/store/api/generated';
import { listPageItems, type ItemList } from '@/store/api/pagination';
import type { PendingReply } from '@/store/slices/replies';

export type ThreadItem = ReplyPublic | PendingReply;

export function isStored(item: ThreadItem | undefined): item is ReplyPublic {
  return item !== undefined && 'createdAt' in item;
}

/** Returns the replies of `pages` oldest first, then the pending replies that are not among them. */
export function listThreadItems(
  pages: ItemList<ReplyPublic>[],
  pendingReplies: PendingReply[],
): ThreadItem[] {
  const storedReplies = listPageItems(pages).reverse();
  const storedIds = new Set(storedReplies.map((reply) => reply.id));
  return [...storedReplies, ...pendingReplies.filter((reply) => !storedIds.has(reply.id))];
}
