import { removeInvisibleCharacters } from './text';

const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

const CURRENCY_AFFIX = /^(usd|us\$|\$)|(usd|\$)$/gi;
// Each captures the dollars, then the cents.
const AMOUNT_PATTERNS = [
  /^(\d{1,9})(?:[.,](\d{0,2}))?$/, // 32, 32.5, 32,50
  /^()[.,](\d{1,2})$/, // .50
  /^([1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,2}))?$/, // 1,200.50
  /^([1-9]\d{0,2}(?: \d{3}){1,2})(?:[.,](\d{0,2}))?$/, // 1 200,50
  /^([1-9]\d{0,2}(?:\.\d{3}){1,2}),(\d{1,2})$/, // 1.200,50
];
const KEYPAD_AMOUNT_PATTERN = /^\d{1,4}([.,]\d{0,2})?$/;

/** Formats 4500 as "$45.00" and -4500 as "−$45.00". */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '−' : ''}${DOLLAR_FORMAT.format(Math.abs(cents) / 100)}`;
}

/** Formats 4500 as "$45" and 4550 as "$45.50". */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** Formats 4500 as "+$45.00". */
export function formatSignedCents(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}

/** Formats 120050 as "1200.50", the text of an amount input. */
export function formatAmountInput(cents: number): string {
  return formatCentsShort(cents).replace(/[$,]/g, '');
}

/**
 * Returns the cents in a non-negative dollar amount such as "5,50" or "$1,200.50", or null for any
 * other `text`, including the ambiguous "1.200".
 */
export function parseAmountCents(text: string): number | null {
  const normalizedText = removeInvisibleCharacters(text.replace(/\s/g, ' ')).normalize('NFKC');
  const number = normalizedText.trim().replace(CURRENCY_AFFIX, '').trim();
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(number)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** Appends a digit or "." to `text`, unless the result would not be the start of an amount. */
export function appendAmountKey(text: string, key: string): string {
  const newText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return KEYPAD_AMOUNT_PATTERN.test(newText) ? newText : text;
}
