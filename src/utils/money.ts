const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Formats 4500 as "$45.00" and -4500 as "−$45.00". */
export function formatCents(cents: number): string {
  return `${cents < 0 ? '−' : ''}${DOLLAR_FORMAT.format(Math.abs(cents) / 100)}`;
}

/** Formats 4500 as "$45" and 4550 as "$45.50". */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
