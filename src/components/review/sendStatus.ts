import type { WalletSummary } from '@/store/api/generated';
import type { DraftContent } from '@/store/slices/drafts';
import type { Upload } from '@/store/slices/uploads';
import { validateDeliveryTime } from '@/utils/deliveryTime';
import { exceedsSendLimit, getShortfallCents } from '@/utils/funding';
import { formatCents } from '@/utils/money';
import { getFilledPages } from '@/utils/pageContent';
import { isCharity } from '@/utils/places';
import { formatCount } from '@/utils/text';
import { formatArrival } from '@/utils/transfers';

export type SendStatus =
  | { type: 'ready' | 'needs_identity' | 'blocked'; message: string }
  | { type: 'needs_funds'; message: string; shortfallCents: number };

export interface SendConditions {
  draft: DraftContent;
  unfinishedUploads: Upload[];
  isOnline: boolean;
  /** While this is undefined, the server alone checks the balance and the limit. */
  wallet: WalletSummary | undefined;
}

function findContentProblem(draft: DraftContent): string | null {
  if (!draft.recipient) {
    return 'Choose who it’s for first.';
  }
  if (!draft.place) {
    return 'Choose a place first.';
  }
  if (!draft.amountCents) {
    return 'Choose an amount first.';
  }
  if (getFilledPages(draft.pages).length === 0) {
    return 'Add something to the card first.';
  }
  return draft.deliverAt ? validateDeliveryTime(Date.parse(draft.deliverAt)) : null;
}

function findTransferProblem({ unfinishedUploads, isOnline }: SendConditions): string | null {
  if (!isOnline) {
    return 'No connection';
  }
  const failedCount = unfinishedUploads.filter((upload) => upload.failureCode).length;
  if (failedCount > 0) {
    return `${formatCount(failedCount, 'file')} didn’t upload.`;
  }
  return unfinishedUploads.length > 0
    ? `Waiting for ${formatCount(unfinishedUploads.length, 'upload')} to finish.`
    : null;
}

/** Checks identity before the balance, as the server does. */
function findWalletProblem(wallet: WalletSummary, amountCents: number): SendStatus | null {
  if (exceedsSendLimit(wallet, amountCents)) {
    return { type: 'needs_identity', message: 'This amount needs a verified identity.' };
  }
  const shortfallCents = getShortfallCents(wallet, amountCents);
  if (shortfallCents > 0) {
    const message = `Your wallet is ${formatCents(shortfallCents)} short.`;
    return { type: 'needs_funds', message, shortfallCents };
  }
  if (amountCents > wallet.balanceCents) {
    const arrival = formatArrival(wallet.pendingExpectedAt);
    const message = `${formatCents(wallet.pendingCents)} is due ${arrival}. You can send this then.`;
    return { type: 'blocked', message };
  }
  return null;
}

export function getSendStatus(conditions: SendConditions): SendStatus {
  const { draft, wallet } = conditions;
  const problem = findContentProblem(draft) ?? findTransferProblem(conditions);
  if (problem) {
    return { type: 'blocked', message: problem };
  }
  const walletProblem = wallet && findWalletProblem(wallet, draft.amountCents ?? 0);
  const verb = isCharity(draft.place) ? 'opened' : 'used';
  return walletProblem ?? { type: 'ready', message: `Never ${verb}? It comes back to you.` };
}
