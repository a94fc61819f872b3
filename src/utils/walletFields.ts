import {
  boolean,
  maximum,
  minimum,
  number,
  pipe,
  refine,
  string,
  transform,
  trim,
  type ZodMiniType,
} from 'zod/mini';

import { limitCodePoints } from './formFields';
import { formatCents, formatCentsShort, parseAmountCents } from './money';

export const MIN_GIFT_CENTS = 500;
export const MAX_GIFT_CENTS = 50_000;
const MAX_TRANSFER_CENTS = 100_000_000;
const MAX_LEGAL_NAME_LENGTH = 120;

/** Parses an amount's text to cents. */
const amountField = pipe(
  pipe(
    string().check(refine((text) => text.trim() !== '', 'Enter an amount.')),
    transform(parseAmountCents),
  ),
  number('Use up to two decimals, like 19.99.'),
);

export const giftAmountField = amountField.check(
  minimum(MIN_GIFT_CENTS, `A Drop holds at least ${formatCentsShort(MIN_GIFT_CENTS)}.`),
  maximum(MAX_GIFT_CENTS, `A Drop holds at most ${formatCentsShort(MAX_GIFT_CENTS)}.`),
);

export const transferAmountField = amountField.check(
  minimum(1, 'Enter an amount above zero.'),
  maximum(MAX_TRANSFER_CENTS, 'That amount is too large.'),
);

export function createWithdrawalAmountField(balanceCents: number): ZodMiniType<number, string> {
  return transferAmountField.check(
    maximum(balanceCents, `You have ${formatCents(balanceCents)} to withdraw.`),
  );
}

export const legalNameField = string().check(
  trim(),
  refine((name) => name !== '', 'Enter your full legal name.'),
  limitCodePoints(MAX_LEGAL_NAME_LENGTH),
);

export const debitConsentField = boolean().check(
  refine((isChecked) => isChecked, 'Tick the box to allow this debit.'),
);
