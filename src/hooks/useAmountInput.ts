import { useState } from 'react';
import type { ZodMiniType } from 'zod/mini';

import { playErrorHaptic } from '@/services/haptics';
import { formatAmountInput } from '@/utils/money';

interface AmountInput {
  text: string;
  setText: (text: string) => void;
  /** 0 while `text` is invalid. */
  cents: number;
  /** To spread onto an AmountCard. */
  props: { text: string; onChangeText: (text: string) => void; error: string | undefined };
  /** Returns a handler that calls `onValid`, or reveals why the amount is invalid. */
  handleSubmit: (onValid: () => void) => () => void;
}

/** Holds the text of an amount and parses it with `field` on every change. */
export function useAmountInput(
  field: ZodMiniType<number, string>,
  initialCents?: number | null,
): AmountInput {
  const [text, setText] = useState(initialCents ? formatAmountInput(initialCents) : '');
  const [submittedText, setSubmittedText] = useState<string>();
  const result = field.safeParse(text);
  const issue = result.error?.issues[0];
  // Another digit may make it valid, as "4" becomes "45".
  const isIncomplete = /^[.,]?$/.test(text) || issue?.code === 'too_small';
  const error = isIncomplete && text !== submittedText ? undefined : issue?.message;

  return {
    text,
    setText,
    cents: result.data ?? 0,
    props: { text, onChangeText: setText, error },
    handleSubmit: (onValid) => () => {
      setSubmittedText(text);
      if (result.success) {
        onValid();
      } else {
        playErrorHaptic();
      }
    },
  };
}
