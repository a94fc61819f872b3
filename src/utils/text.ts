/** The limit of a text block or a reply, in code points. */
export const MAX_TEXT_LENGTH = 1000;

/** Counts as the server does, so an emoji outside the Basic Multilingual Plane counts once. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Removes the control and direction characters that contact apps add to copied text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}]/gu, '');
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rounds down, so that only a `fraction` of 1 is "100%". */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

/** Appends a left-to-right mark to Hebrew or Arabic, so that a number after it is not reordered. */
function terminateRightToLeftText(text: string): string {
  return /[\u0590-\u08ff]/.test(text) ? `${text}\u200e` : text;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? terminateRightToLeftText(part) : [])).join(' · ');
}

/** Returns `text` in lower case and without accents, for comparison with a search query. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .trim();
}
