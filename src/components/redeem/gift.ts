import type { DropDetail, DropSummary, PlacePublic } from '@/store/api/generated';

/** A delivered Drop, which has every field that a draft may lack. */
export type Gift<Drop extends DropSummary = DropDetail> = Drop & {
  place: PlacePublic;
  amountCents: number;
  expiresAt: string;
};

export function isGift<Drop extends DropSummary>(drop: Drop): drop is Gift<Drop> {
  return Boolean(drop.place && drop.amountCents && drop.expiresAt);
}
