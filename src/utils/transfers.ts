import { format } from 'date-fns/format';

import type {
  BankLinkPublic,
  FailureReason,
  TransferMethod,
  TransferPublic,
} from '@/store/api/generated';

const METHOD_LABELS: Record<TransferMethod, string> = {
  bank: 'Bank account',
  card: 'Card',
  manual: 'Payout by support',
};

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  declined: 'The bank declined it.',
  insufficient_funds: 'There wasn’t enough money in the account.',
  account_unavailable: 'The account is closed or can’t be reached.',
  relink_required: 'The bank needs you to link it again.',
  disputed: 'The account holder disputed it.',
  abandoned: 'The payment page closed before you paid.',
  cancelled: 'It was cancelled.',
};

function appendMask(name: string, mask: string | null): string {
  return mask ? `${name} ··${mask}` : name;
}

/** "Checking ··4821" */
export function formatAccountName({ accountName, mask }: BankLinkPublic): string {
  return appendMask(accountName, mask);
}

/** "Harbor Bank ··4821" */
export function formatBankName({ institutionName, mask }: BankLinkPublic): string {
  return appendMask(institutionName, mask);
}

export function formatTransferMethod({ bankLink, method }: TransferPublic): string {
  return bankLink ? formatBankName(bankLink) : METHOD_LABELS[method];
}

/** "by Tue, Jan 12", or "in a few business days" until the provider gives an estimate. */
export function formatArrival(expectedAt: string | null): string {
  return expectedAt ? `by ${format(expectedAt, 'EEE, MMM d')}` : 'in a few business days';
}

export function hasTransferFailed({ status }: TransferPublic): boolean {
  return status === 'failed' || status === 'returned';
}

export function getFailureMessage({ failureReason }: TransferPublic): string {
  return FAILURE_MESSAGES[failureReason ?? 'declined'];
}
