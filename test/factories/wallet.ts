import type {
  BankLinkPublic,
  TransactionPublic,
  TransferPublic,
  WalletSummary,
} from '@/store/api/generated';

export const BANK_LINK: BankLinkPublic = {
  id: 'bank-link-1',
  status: 'active',
  institutionName: 'Harbor Bank',
  accountName: 'Checking',
  mask: '4821',
};

export function buildWallet(fields: Partial<WalletSummary> = {}): WalletSummary {
  return {
    balanceCents: 10_000,
    pendingCents: 0,
    pendingExpectedAt: null,
    sendLimit: null,
    topupLimit: { limitCents: 200_000, remainingCents: 200_000 },
    fundingMethods: ['bank', 'card'],
    legalName: null,
    debitConsentText: 'I authorize this debit.',
    ...fields,
  };
}

export function buildTransfer(fields: Partial<TransferPublic> = {}): TransferPublic {
  return {
    id: 'transfer-1',
    kind: 'topup',
    method: 'card',
    status: 'completed',
    failureReason: null,
    amountCents: 2500,
    bankLink: null,
    hostedUrl: null,
    createdAt: '2027-03-10T12:00:00Z',
    expectedAt: null,
    completedAt: null,
    ...fields,
  };
}

export function buildTransaction(fields: Partial<TransactionPublic> = {}): TransactionPublic {
  return {
    id: 'transaction-1',
    type: 'gift_hold',
    status: 'settled',
    amountCents: -2500,
    ref: 'drop-1',
    createdAt: '2027-03-10T12:00:00Z',
    settledAt: '2027-03-10T12:00:00Z',
    dropId: 'drop-1',
    gift: {
      counterpartyName: 'Jon Okafor',
      placeName: 'Blue Note',
      isDonation: false,
      refundReason: null,
    },
    transfer: null,
    ...fields,
  };
}
