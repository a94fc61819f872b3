import type { WalletSummary } from '@/store/api/generated';

/** Returns what must be added, beyond the pending top-ups, for `wallet` to pay `amountCents`. */
export function getShortfallCents(wallet: WalletSummary, amountCents: number): number {
  return Math.max(0, amountCents - wallet.balanceCents - wallet.pendingCents);
}

export function exceedsSendLimit({ sendLimit }: WalletSummary, amountCents: number): boolean {
  return sendLimit !== null && amountCents > sendLimit.remainingCents;
}
